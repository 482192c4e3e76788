import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { MINUTE, startOfDay } from '../../../domain/core/time';
import {
  rentalPeriod,
  returnWindow,
  startWindow,
  type Period,
} from '../../../domain/merchants/schedule';
import { useBrandOptions, type Vicinity } from '../../hooks/merchants/useDirectory';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { showTime } from '../../utils/dates';
import { Chip, ChoiceSheet, CityChip } from '../ui';
import { CalendarSheet } from '../ui/sheets/CalendarSheet';

export function VicinityChips({
  vicinity: { where, city, choose },
}: {
  vicinity: Vicinity;
}): ReactNode {
  const { t } = useLocale();
  const lookAround = (): void => {
    choose(null);
    if (where.problem) where.mend();
  };
  return (
    <>
      <Chip
        icon={LocateFixed}
        active={city === null}
        label={t('merchants.nearby')}
        onPress={lookAround}
      />
      <CityChip value={city ?? undefined} onChange={choose} />
    </>
  );
}

export function BrandChip({
  value,
  onChange,
}: {
  value: string | undefined;
  onChange: (brandId: string | undefined) => void;
}): ReactNode {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  const brands = useBrandOptions();
  const title = t('merchants.brand');
  return (
    <>
      <Chip
        opens
        active={!!value}
        label={brands.find(brand => brand.value === value)?.label ?? title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={title}
          options={[{ value: undefined, label: t('common.anyValue') }, ...brands]}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** The two days of a rental. Moving the first past the last takes the last along. */
export function PeriodChips({
  period,
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}): ReactNode {
  const { t } = useLocale();
  const now = useNow(MINUTE);
  const [open, setOpen] = useState<keyof Period>();
  return (
    <>
      {(['firstDay', 'lastDay'] as const).map(end => (
        <Chip
          key={end}
          opens
          active
          label={`${t(`bookings.${end}`)} ${showTime(startOfDay(period[end]), 'day')}`}
          onPress={() => setOpen(end)}
        />
      ))}
      {open && (
        <CalendarSheet
          title={t(`bookings.${open}`)}
          value={period[open]}
          {...(open === 'firstDay' ? startWindow('rental', now) : returnWindow(period.firstDay))}
          onChange={day => onChange(rentalPeriod({ ...period, [open]: day }, now))}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
