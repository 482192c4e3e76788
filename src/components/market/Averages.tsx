import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LISTING_MEASURES, type ListingFilters } from '../../../domain/market/browsing';
import { colors, panel, space } from '../../constants/theme';
import { useListingStats } from '../../hooks/market/useBrowsing';
import { useLocale } from '../../hooks/useLocale';
import { STATS_SAMPLE } from '../../services/market/browsing';
import { MEASURE_TEXT } from '../../utils/listingText';
import { Column, Inline, Txt } from '../ui';

/** The average price, year and mileage of what passes the filters, over how many that is. */
export function Averages({
  filters,
  children,
}: {
  filters: ListingFilters;
  children: ReactNode;
}): ReactNode {
  const { t } = useLocale();
  const stats = useListingStats(filters).data;
  if (stats?.count === 0) return null;
  return (
    <Column gap="xs">
      <View style={styles.strip}>
        {LISTING_MEASURES.map((measure, index) => {
          const average = stats?.[measure] ?? null;
          return (
            <Column key={measure} fill style={[styles.cell, index > 0 && styles.divided]}>
              <Txt kind="caption" ink="soft">
                {t(`market.averages.${measure}`)}
              </Txt>
              <Txt kind="figure">{average === null ? '–' : MEASURE_TEXT[measure](average)}</Txt>
            </Column>
          );
        })}
      </View>
      <Inline spread style={styles.under}>
        <Txt kind="caption" ink="soft" aria-live="polite" style={styles.count}>
          {stats &&
            t(stats.count < STATS_SAMPLE ? 'market.count' : 'market.countAtLeast', {
              count: stats.count,
            })}
        </Txt>
        {children}
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { ...panel, flexDirection: 'row' },
  cell: { alignItems: 'center', paddingVertical: space.sm },
  divided: { borderLeftWidth: 1, borderColor: colors.hairline },
  under: { marginBottom: -space.sm },
  count: { flex: 1 },
});
