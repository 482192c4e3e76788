import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OwnerPrices } from '../../../domain/catalogue/ownerPrices';
import { yuan } from '../../../domain/core/figures';
import { MINUTE, startOfDay } from '../../../domain/core/time';
import type { Enquiry } from '../../../domain/merchants/enquiry';
import {
  cheapestQuotes,
  hasRunOut,
  QUOTE_ITEMS,
  quoteTotal,
  type Quote,
} from '../../../domain/merchants/quote';
import { colors, radii, space, tints, type Ink } from '../../constants/theme';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { showTime } from '../../utils/dates';
import { Column, Inline, Tap, Txt } from '../ui';
import { enquiryView } from './views';

interface Cell {
  text: string;
  ink?: Ink;
}

function Line({ label, cells }: { label: string; cells: readonly (Cell | null)[] }): ReactNode {
  return (
    <Column role="group" aria-label={label} gap="xs" style={styles.line}>
      <Txt kind="caption" ink="soft" style={styles.label}>
        {label}
      </Txt>
      <Inline gap="xs">
        {cells.map((cell, index) => (
          <Txt key={index} kind="figure" centered ink={cell ? cell.ink : 'dim'} style={styles.cell}>
            {cell?.text ?? '–'}
          </Txt>
        ))}
      </Inline>
    </Column>
  );
}

function gapCell(gap: number): Cell {
  return gap > 0
    ? { text: `+${yuan(gap)}`, ink: 'caution' }
    : { text: `${gap < 0 ? '−' : ''}${yuan(Math.abs(gap))}`, ink: 'good' };
}

/** A column for each dealer. Labels sit above their figures, so three fit a narrow phone. */
export function QuoteGrid({
  enquiries,
  owners,
}: {
  enquiries: readonly Enquiry[];
  owners: OwnerPrices | null | undefined;
}): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const now = useNow(MINUTE);
  const cheapest = cheapestQuotes(enquiries, now);
  const line = (label: string, cell: (quote: Quote) => Cell): ReactNode => (
    <Line key={label} label={label} cells={enquiries.map(({ quote }) => quote && cell(quote))} />
  );
  return (
    <Column gap="xs">
      <View style={styles.heads}>
        {enquiries.map(({ id, merchantName, status, quote }) => {
          const best = quote !== null && cheapest.includes(quote);
          return (
            <Tap
              key={id}
              onPress={() => go.navigate('Enquiry', { enquiryId: id })}
              style={[styles.head, best && styles.best]}
            >
              <Txt kind="tag" centered numberOfLines={3}>
                {merchantName}
              </Txt>
              <Txt kind="caption" centered ink={best ? 'good' : 'accent'}>
                {t(best ? 'enquiries.lowest' : enquiryView.status(status))}
              </Txt>
            </Tap>
          );
        })}
      </View>
      {line(t('enquiries.total'), quote => ({
        text: yuan(quoteTotal(quote)),
        ink: cheapest.includes(quote) ? 'good' : 'text',
      }))}
      {owners &&
        line(t('enquiries.againstMedian'), quote =>
          gapCell(quoteTotal(quote) - owners.onRoadMedian),
        )}
      {QUOTE_ITEMS.map(item =>
        line(t(`enquiries.items.${item}`), quote => ({ text: yuan(quote[item]) })),
      )}
      {line(t('enquiries.validUntil'), quote =>
        hasRunOut(quote, now)
          ? { text: t('enquiries.runOut'), ink: 'bad' }
          : { text: showTime(startOfDay(quote.validUntil), 'day') },
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heads: { flexDirection: 'row', gap: space.xs },
  head: {
    flex: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    paddingVertical: space.row,
    paddingHorizontal: space.xs,
    borderRadius: radii.input,
    backgroundColor: colors.raised,
  },
  best: { backgroundColor: tints.good },
  line: { paddingVertical: space.sm, borderRadius: radii.input, backgroundColor: colors.card },
  label: { paddingHorizontal: space.row },
  cell: { flex: 1 },
});
