import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BrandCard } from '../../../domain/catalogue/published';
import { nameIn } from '../../../domain/core/language';
import { colors, radii, TOUCH } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { Picture } from '../media/Picture';
import { Txt } from '../ui';

/** The brand's logo, or its initial while it has none. */
export function BrandMark({ brand }: { brand: BrandCard }): ReactNode {
  const { language } = useLocale();
  if (brand.logoUrl) return <Picture whole url={brand.logoUrl} style={styles.mark} />;
  return (
    <View aria-hidden style={styles.mark}>
      <Txt kind="subheading" ink="accent">
        {[...nameIn(language, brand)][0]}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.raised,
  },
});
