import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { cityName } from '../../../domain/places/cities';
import { useLocale } from '../../hooks/useLocale';
import { Chip, CitySheet } from '../ui';

export interface CityChipProps {
  value: string | undefined;
  onChange: (city: string | undefined) => void;
}

export function CityChip({ value, onChange }: CityChipProps): ReactNode {
  const { t, language } = useLocale();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        opens
        icon={MapPin}
        active={!!value}
        label={value ? cityName(language, value) : t('common.allCities')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <CitySheet
          value={value}
          onChange={onChange}
          onClear={() => onChange(undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
