import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { priceWindow, type OwnerPrices } from '../../../domain/catalogue/ownerPrices';
import { yuan } from '../../../domain/core/figures';
import { HOUR, startOfDay } from '../../../domain/core/time';
import { colors, radii, space, type Ink } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { showTime } from '../../utils/dates';
import { Column, Inline, Txt } from '../ui';

const HEIGHT = 132;
const INSET = 8;

function Key({ ink, label }: { ink: Ink; label: string }): ReactNode {
  return (
    <Inline gap="xs">
      <View style={[styles.swatch, { backgroundColor: colors[ink] }]} />
      <Txt kind="caption" ink="soft">
        {label}
      </Txt>
    </Inline>
  );
}

/** Each report as two dots, by the day it was bought, against a line at the suggested price. */
export function PriceChart({
  prices,
  suggested,
}: {
  prices: OwnerPrices;
  suggested: number;
}): ReactNode {
  const { t } = useLocale();
  const days = priceWindow(useNow(HOUR));
  const [from, to] = [startOfDay(days.first), startOfDay(days.last)];
  const paid = prices.latest.flatMap(report => [report.barePrice, report.onRoadPrice]);
  const low = Math.floor((Math.min(suggested, ...paid) - 1) / 100) * 100;
  const high = Math.ceil((Math.max(suggested, ...paid) + 1) / 100) * 100;

  const x = (day: string): string =>
    `${3 + (94 * Math.max(0, startOfDay(day) - from)) / (to - from)}%`;
  const y = (price: number): number =>
    INSET + ((HEIGHT - 2 * INSET) * (high - price)) / (high - low);

  return (
    <Column
      gap="sm"
      role="img"
      aria-label={t('catalogue.prices.chart', { suggested: yuan(suggested) })}
    >
      <View style={styles.plot}>
        <View style={styles.scale}>
          {[high, (high + low) / 2, low].map(price => (
            <Txt key={price} kind="fact" ink="dim">
              {yuan(price)}
            </Txt>
          ))}
        </View>
        <Column fill>
          <Svg width="100%" height={HEIGHT}>
            {[high, (high + low) / 2, low].map(price => (
              <Line key={price} x2="100%" y1={y(price)} y2={y(price)} stroke={colors.hairline} />
            ))}
            <Line
              x2="100%"
              y1={y(suggested)}
              y2={y(suggested)}
              stroke={colors.caution}
              strokeWidth={1.5}
              strokeDasharray="5 4"
            />
            {prices.latest.map((report, index) => (
              <Fragment key={index}>
                <Line
                  x1={x(report.date)}
                  x2={x(report.date)}
                  y1={y(report.barePrice)}
                  y2={y(report.onRoadPrice)}
                  stroke={colors.outline}
                />
                <Circle cx={x(report.date)} cy={y(report.barePrice)} r={3.5} fill={colors.good} />
                <Circle
                  cx={x(report.date)}
                  cy={y(report.onRoadPrice)}
                  r={3.5}
                  fill={colors.accent}
                />
              </Fragment>
            ))}
          </Svg>
          <Inline spread>
            {[from, to].map(ms => (
              <Txt key={ms} kind="caption" ink="dim">
                {showTime(ms, 'day')}
              </Txt>
            ))}
          </Inline>
        </Column>
      </View>
      <Inline wrap gap="row">
        <Key ink="good" label={t('catalogue.prices.bare')} />
        <Key ink="accent" label={t('catalogue.prices.onRoad')} />
        <Key ink="caution" label={t('catalogue.specs.suggestedPrice')} />
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', gap: space.sm },
  scale: { height: HEIGHT, justifyContent: 'space-between' },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
});
