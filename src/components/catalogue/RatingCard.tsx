import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { STAR_STEPS, type Rating } from '../../../domain/catalogue/review';
import { useLocale } from '../../hooks/useLocale';
import { Card, Column, Inline, Meter, Txt } from '../ui';
import { Stars } from './Stars';

export function RatingCard({ rating }: { rating: Rating }): ReactNode {
  const { t } = useLocale();
  return (
    <Card>
      <Inline gap="lg">
        <Column gap="xs" style={styles.average}>
          <Txt kind="total">{rating.average.toFixed(1)}</Txt>
          <Stars rating={rating.average} />
          <Txt kind="caption" ink="soft">
            {t('catalogue.reviews.count', { count: rating.count })}
          </Txt>
        </Column>
        <Column fill style={styles.bars}>
          {STAR_STEPS.map(stars => (
            <Inline key={stars}>
              <Txt kind="fact" ink="soft">
                {stars}
              </Txt>
              <Column fill>
                <Meter tone="caution" share={(rating.histogram[stars - 1] ?? 0) / rating.count} />
              </Column>
              <Txt kind="fact" ink="soft" style={styles.count}>
                {rating.histogram[stars - 1]}
              </Txt>
            </Inline>
          ))}
        </Column>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { alignItems: 'center' },
  bars: { flexDirection: 'column-reverse' },
  count: { minWidth: 24, textAlign: 'right' },
});
