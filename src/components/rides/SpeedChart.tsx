import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';
import type { RideReport } from '../../../domain/rides/track';
import { colors, tints } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { showTime } from '../../utils/dates';
import { Card, Column, Inline, Txt } from '../ui';

const [WIDTH, HEIGHT, INSET] = [300, 120, 8];

export function SpeedChart({
  ride: { speeds, topKmh, averageKmh, startedAt, endedAt },
}: {
  ride: RideReport;
}): ReactNode {
  const { t } = useLocale();
  const ceiling = Math.ceil((topKmh + 1) / 20) * 20;
  const marks = [ceiling, ceiling / 2, 0];
  const y = (kmh: number): number => INSET + (HEIGHT - 2 * INSET) * (1 - kmh / ceiling);
  const curve = speeds
    .map((kmh, index) => `${(WIDTH * index) / (speeds.length - 1)},${y(Math.min(kmh, topKmh))}`)
    .join(' ');

  return (
    <Card
      role="img"
      aria-label={t('rides.report.chartLabel', { average: averageKmh, top: topKmh })}
    >
      <Txt kind="label">{t('rides.report.chart')}</Txt>
      <Inline style={styles.plot}>
        <Column style={styles.scale}>
          {marks.map(kmh => (
            <Txt key={kmh} kind="fact" ink="dim">
              {kmh}
            </Txt>
          ))}
        </Column>
        <Column fill>
          <Svg
            width="100%"
            height={HEIGHT}
            viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
            preserveAspectRatio="none"
          >
            {marks.map(kmh => (
              <Line key={kmh} x2={WIDTH} y1={y(kmh)} y2={y(kmh)} stroke={colors.hairline} />
            ))}
            <Polygon points={`0,${y(0)} ${curve} ${WIDTH},${y(0)}`} fill={tints.accent} />
            <Polyline
              points={curve}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
          <Inline spread>
            <Txt kind="fact" ink="dim">
              {showTime(startedAt, 'time')}
            </Txt>
            <Txt kind="fact" ink="dim">
              {showTime(endedAt, 'time')}
            </Txt>
          </Inline>
        </Column>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: 'flex-start' },
  scale: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
});
