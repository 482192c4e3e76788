import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cityName } from '../../../domain/places/cities';
import { colors, space, TOUCH } from '../../constants/theme';
import { chooseCity, useCity } from '../../hooks/accounts/usePreferences';
import { useLocale } from '../../hooks/useLocale';
import { CitySheet, Tap, Txt } from '../ui';

export function CityHeadline(): ReactNode {
  const { t, language } = useLocale();
  const city = useCity();
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.block}>
      <Tap
        aria-label={`${t('common.city')}: ${cityName(language, city)}`}
        onPress={() => setChoosing(true)}
        style={styles.city}
      >
        <MapPin size={14} color={colors.accent} />
        <Txt kind="eyebrow" ink="accent">
          {cityName(language, city)}
        </Txt>
        <ChevronDown size={14} color={colors.accent} />
      </Tap>
      <Txt kind="display" role="heading" style={styles.headline}>
        {t('home.headline')}
      </Txt>
      {choosing && (
        <CitySheet value={city} onChange={chooseCity} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'flex-start', marginTop: -space.sm },
  city: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  headline: { marginTop: -space.sm, pointerEvents: 'none' },
});
