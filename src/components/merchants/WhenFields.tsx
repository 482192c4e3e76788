import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { startOfDay } from '../../../domain/core/time';
import type { bookingFormSchema } from '../../../domain/merchants/booking';
import type { Merchant } from '../../../domain/merchants/merchant';
import { daysOf, slotsOn, startWindow, type Period } from '../../../domain/merchants/schedule';
import type { FormOf } from '../../hooks/forms/useSubmitForm';
import { useLocale } from '../../hooks/useLocale';
import { showTime } from '../../utils/dates';
import { hoursText } from '../../utils/merchantsText';
import { Chip, DateField, FieldFrame, Inline, Rail } from '../ui';
import { PeriodChips } from './Chips';

export interface WhenFieldsProps {
  form: FormOf<typeof bookingFormSchema>;
  merchant: Merchant;
  period: Period;
  now: number;
}

function SlotFields({
  form: { control, fields },
  merchant,
  period,
  now,
}: WhenFieldsProps): ReactNode {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name: 'hour' });
  const { first, last } = startWindow('repair', now);
  const days = daysOf({ firstDay: first, lastDay: last }).filter(
    day => slotsOn(merchant, day, now).length > 0,
  );
  const slots = slotsOn(merchant, period.firstDay, now);
  const chooseDay = (day: string): void => {
    fields.setValue('firstDay', day);
    fields.setValue('hour', null);
  };
  return (
    <>
      <FieldFrame label={t('bookings.day')}>
        <Rail>
          <Inline role="radiogroup" aria-label={t('bookings.day')}>
            {days.map(day => (
              <Chip
                key={day}
                role="radio"
                active={day === period.firstDay}
                label={
                  day === first
                    ? t('bookings.today')
                    : `${showTime(startOfDay(day), 'weekday')} ${showTime(startOfDay(day), 'day')}`
                }
                onPress={() => chooseDay(day)}
              />
            ))}
          </Inline>
        </Rail>
      </FieldFrame>
      <FieldFrame
        label={t('bookings.time')}
        hint={t(slots.some(slot => slot.free) ? 'bookings.slotHint' : 'bookings.dayFull')}
        error={fieldState.error?.message}
      >
        <Inline wrap role="radiogroup" aria-label={t('bookings.time')}>
          {slots.map(({ hour, start, free }) => (
            <Chip
              key={hour}
              role="radio"
              active={hour === field.value}
              disabled={!free}
              label={showTime(start, 'time')}
              onPress={() => field.onChange(hour)}
            />
          ))}
        </Inline>
      </FieldFrame>
    </>
  );
}

/** A slot at a repair shop, the days of a rental, or the first day at a school. */
export function WhenFields(props: WhenFieldsProps): ReactNode {
  const { form, merchant, period, now } = props;
  const { t } = useLocale();
  const hint = hoursText(t, merchant.hours);
  if (merchant.kind === 'repair') return <SlotFields {...props} />;
  if (merchant.kind === 'school')
    return (
      <DateField
        control={form.control}
        name="firstDay"
        label={t('bookings.firstVisit')}
        hint={hint}
        {...startWindow('school', now)}
      />
    );
  const choose = ({ firstDay, lastDay }: Period): void => {
    form.fields.setValue('firstDay', firstDay);
    form.fields.setValue('lastDay', lastDay);
  };
  return (
    <FieldFrame label={t('bookings.dates')} hint={hint}>
      <Inline wrap>
        <PeriodChips period={period} onChange={choose} />
      </Inline>
    </FieldFrame>
  );
}
