import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { cityName, findCities, LARGE_CITIES } from '../../../../domain/places/cities';
import { useLocale } from '../../../hooks/useLocale';
import { Chip } from '../Chip';
import { SearchBox } from '../SearchBox';
import { ShowMore } from '../ShowMore';
import { Inline } from '../Stack';
import { EmptyState } from '../States';
import { ChoiceRow } from './ChoiceSheet';
import { Sheet } from './Sheet';

export interface CitySheetProps {
  value: string | undefined;
  onChange: (code: string) => void;
  /** Offers "All cities". */
  onClear?: () => void;
  onClose: () => void;
}

export function CitySheet({ value, onChange, onClear, onClose }: CitySheetProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet tall title={t('common.chooseCity')} onClose={onClose}>
      <Cities value={value} onChange={onChange} onClear={onClear} onClose={onClose} />
    </Sheet>
  );
}

// What is typed lives inside the sheet: state above it reaches the field a render late, which breaks pinyin input.
function Cities({ value, onChange, onClear, onClose }: CitySheetProps): ReactNode {
  const { t, language } = useLocale();
  const [query, setQuery] = useState('');
  const found = findCities(query);
  const choose = (code?: string): void => {
    onClose();
    if (code) onChange(code);
    else onClear?.();
  };

  return (
    <>
      <SearchBox label={t('common.citySearch')} value={query} onChange={setQuery} />
      {query === '' && (
        <Inline wrap>
          {onClear && <Chip label={t('common.allCities')} active={!value} onPress={choose} />}
          {LARGE_CITIES.map(code => (
            <Chip
              key={code}
              label={cityName(language, code)}
              active={code === value}
              onPress={() => choose(code)}
            />
          ))}
        </Inline>
      )}
      {found.length === 0 && (
        <EmptyState icon={MapPinOff} title={t('common.noCity')} text={t('common.noCityHint')} />
      )}
      <ShowMore key={query} items={found} step={40}>
        {cities => (
          <View role="radiogroup">
            {cities.map(city => (
              <ChoiceRow
                key={city.code}
                label={city[language]}
                detail={city.province[language]}
                chosen={city.code === value}
                onPress={() => choose(city.code)}
              />
            ))}
          </View>
        )}
      </ShowMore>
    </>
  );
}
