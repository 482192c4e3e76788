import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { IconButton, Inline, Txt } from '../ui';

export interface StepperProps {
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ value, min = 1, max, onChange }: StepperProps): ReactNode {
  const { t } = useLocale();
  return (
    <Inline role="group" aria-label={t('shop.quantity')} style={styles.frame}>
      <IconButton
        bare
        icon={Minus}
        label={t('shop.fewer')}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Txt kind="figure" centered aria-live="polite" style={styles.value}>
        {value}
      </Txt>
      <IconButton
        bare
        icon={Plus}
        label={t('shop.more')}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  frame: { columnGap: 0, borderRadius: radii.pill, backgroundColor: colors.raised },
  value: { minWidth: space.lg },
});
