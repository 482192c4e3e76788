import { meanBy } from 'es-toolkit/math/meanBy';
import { Fragment, type ReactNode } from 'react';
import Svg, { Circle, Line, Text } from 'react-native-svg';
import { groupDigits } from '../../../domain/core/figures';
import { EXAM, isPass, type MockExam } from '../../../domain/licence/exam';
import { colors, fonts } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { Card, Column, FactLines, Txt } from '../ui';

const CHARTED = 10;
const HEIGHT = 160;
const INSET = 24;

/** The latest scores against the pass mark. `exams` come newest first. */
export function ScoreTrend({ exams }: { exams: readonly MockExam[] }): ReactNode {
  const { t } = useLocale();
  const scores = exams
    .slice(0, CHARTED)
    .map(exam => exam.score)
    .reverse();
  const low = Math.min(EXAM.passMark - 5, ...scores);
  const x = (index: number): string => `${(100 * (index + 0.5)) / scores.length}%`;
  const y = (score: number): number =>
    INSET + ((HEIGHT - 2 * INSET) * (EXAM.questions - score)) / (EXAM.questions - low);

  return (
    <Card>
      <Txt kind="eyebrow" ink="accent">
        {t('licence.history.trend', { count: scores.length })}
      </Txt>
      <Column
        accessible
        role="img"
        aria-label={t('licence.history.chart', { scores: scores.join(', ') })}
      >
        <Svg width="100%" height={HEIGHT}>
          <Line
            x2="100%"
            y1={y(EXAM.passMark)}
            y2={y(EXAM.passMark)}
            stroke={colors.caution}
            strokeOpacity={0.6}
            strokeDasharray="5 4"
          />
          {scores.map((score, index) => (
            <Fragment key={index}>
              {index + 1 < scores.length && (
                <Line
                  x1={x(index)}
                  y1={y(score)}
                  x2={x(index + 1)}
                  y2={y(scores[index + 1] ?? score)}
                  stroke={colors.accent}
                  strokeWidth={2}
                />
              )}
              <Circle
                cx={x(index)}
                cy={y(score)}
                r={5}
                fill={isPass(score) ? colors.good : colors.bad}
              />
              <Text
                x={x(index)}
                y={y(score) + (isPass(score) ? -11 : 20)}
                textAnchor="middle"
                fontFamily={fonts.figures}
                fontSize={12}
                fill={colors.text}
              >
                {score}
              </Text>
            </Fragment>
          ))}
        </Svg>
      </Column>
      <FactLines
        facts={[
          { label: t('licence.history.passLine'), value: String(EXAM.passMark), ink: 'caution' },
          { label: t('licence.history.average'), value: groupDigits(meanBy(scores, Number), 1) },
          {
            label: t('licence.history.passes'),
            value: `${scores.filter(isPass).length} / ${scores.length}`,
          },
        ]}
      />
    </Card>
  );
}
