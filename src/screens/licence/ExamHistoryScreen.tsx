import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { EXAM } from '../../../domain/licence/exam';
import { ScoreTrend } from '../../components/licence/ScoreTrend';
import { Card, Column, Inline, Note, PagedList, Pill, Screen, Txt } from '../../components/ui';
import { useExamHistory, useStudy } from '../../hooks/licence/useLicence';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { showTime } from '../../utils/dates';

export function ExamHistoryScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const exams = useExamHistory();
  const waiting = useStudy().unsent.length;
  return (
    <Screen fixed title={t('licence.history.title')}>
      <PagedList
        source={exams}
        skeleton={[280, 72, 72]}
        header={
          <>
            {waiting > 0 && <Note text={t('licence.history.waiting', { count: waiting })} />}
            {!!exams.data?.length && <ScoreTrend exams={exams.data} />}
          </>
        }
        empty={{
          icon: ChartLine,
          title: t('licence.history.none'),
          text: t('licence.history.noneHint'),
          action: { label: t('licence.history.first'), onPress: () => go.popTo('Licence') },
        }}
        renderItem={({ score, passed, takenAt }) => (
          <Card>
            <Inline>
              <Column fill>
                <Txt kind="price">{`${score} / ${EXAM.questions}`}</Txt>
                <Txt kind="caption" ink="soft">
                  {showTime(takenAt, 'moment')}
                </Txt>
              </Column>
              <Pill
                tone={passed ? 'good' : 'bad'}
                label={t(passed ? 'licence.result.passed' : 'licence.result.failed')}
              />
            </Inline>
          </Card>
        )}
      />
    </Screen>
  );
}
