import { range } from 'es-toolkit/math/range';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, startOfDay } from '../../../../domain/core/time';
import { colors, radii, TOUCH } from '../../../constants/theme';
import { useLocale } from '../../../hooks/useLocale';
import { showTime } from '../../../utils/dates';
import { IconButton } from '../IconButton';
import { Inline } from '../Stack';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import { Sheet } from './Sheet';

/** Days are Shanghai days, as `2027-01-08`. */
export interface CalendarSheetProps {
  title: string;
  value: string;
  first: string;
  last: string;
  onChange: (day: string) => void;
  onClose: () => void;
}

const monthStart = (day: string): string => `${day.slice(0, 7)}-01`;

/** Six weeks from the Monday on or before the first of the month. */
function weeksOf(start: string): string[] {
  const sinceMonday = (new Date(start).getUTCDay() + 6) % 7;
  return range(42).map(index => addDays(start, index - sinceMonday));
}

export function CalendarSheet({
  title,
  value,
  first,
  last,
  onChange,
  onClose,
}: CalendarSheetProps): ReactNode {
  const { t } = useLocale();
  const [month, setMonth] = useState(monthStart(value >= first && value <= last ? value : first));
  const nextMonth = monthStart(addDays(month, 31));
  const days = weeksOf(month);
  const choose = (day: string): void => {
    onClose();
    onChange(day);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <Inline spread>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          disabled={month <= first}
          onPress={() => setMonth(monthStart(addDays(month, -1)))}
        />
        <Txt kind="name">{showTime(startOfDay(month), 'month')}</Txt>
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          disabled={nextMonth > last}
          onPress={() => setMonth(nextMonth)}
        />
      </Inline>
      <View style={styles.grid}>
        {days.slice(0, 7).map(day => (
          <View key={`weekday-${day}`} style={styles.cell}>
            <Txt kind="caption" ink="soft">
              {showTime(startOfDay(day), 'weekday')}
            </Txt>
          </View>
        ))}
        {days.map(day =>
          monthStart(day) === month ? (
            <Tap
              key={day}
              aria-label={showTime(startOfDay(day), 'date')}
              disabled={day < first || day > last}
              onPress={() => choose(day)}
              style={[styles.cell, day === value && styles.chosen]}
            >
              <Txt
                kind="figure"
                ink={day === value ? 'onAccent' : day < first || day > last ? 'dim' : 'text'}
              >
                {Number(day.slice(8))}
              </Txt>
            </Tap>
          ) : (
            <View key={day} style={styles.cell} />
          ),
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  chosen: { backgroundColor: colors.accent },
});
