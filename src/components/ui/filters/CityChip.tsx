import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { cityName } from '../../../../domain/places/cities';
import { useLocale } from '../../../hooks/useLocale';
import { Chip } from '../Chip';
import { CitySheet, type CitySheetProps } from '../sheets/CitySheet';

export function CityChip(choice: Omit<CitySheetProps, 'onClose'>): ReactNode {
  const { t, language } = useLocale();
  const [open, setOpen] = useState(false);
  const { value, onClear } = choice;
  const label = value ? cityName(language, value) : t(onClear ? 'common.allCities' : 'common.city');
  return (
    <>
      <Chip opens icon={MapPin} active={!!value} label={label} onPress={() => setOpen(true)} />
      {open && <CitySheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
