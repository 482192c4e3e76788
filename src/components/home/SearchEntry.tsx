import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Tap, Txt } from '../ui';

export function SearchEntry(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <View style={styles.pill}>
      <Tap onPress={() => go.navigate('Search')} style={styles.search}>
        <Search size={18} color={colors.text} />
        <Txt ink="soft" numberOfLines={1} style={styles.prompt}>
          {t('home.search')}
        </Txt>
      </Tap>
      <Tap
        aria-label={t('catalogue.finder.title')}
        onPress={() => go.navigate('Finder')}
        style={styles.target}
      >
        <View style={styles.disc}>
          <SlidersHorizontal size={17} color={colors.onAccent} />
        </View>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: 48,
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  search: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: space.md },
  prompt: { flex: 1 },
  target: { width: 46, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
