import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { STAR_STEPS } from '../../../domain/catalogue/review';
import { colors, TOUCH } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { FieldFrame, Tap, type FieldProps } from '../ui';

function OneStar({ lit, size }: { lit: boolean; size: number }): ReactNode {
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={lit ? colors.caution : colors.dim}
      fill={lit ? colors.caution : 'none'}
    />
  );
}

export function Stars({ rating }: { rating: number }): ReactNode {
  const { t } = useLocale();
  return (
    <View
      role="img"
      aria-label={t('catalogue.reviews.stars', { count: Math.round(rating) })}
      style={styles.row}
    >
      {STAR_STEPS.map(step => (
        <OneStar key={step} lit={step <= Math.round(rating)} size={14} />
      ))}
    </View>
  );
}

export function StarsField<Typed extends FieldValues, Values>({
  control,
  name,
  label,
}: FieldProps<Typed, Values>): ReactNode {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name });
  const rating = Number(field.value);
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {STAR_STEPS.map(step => (
          <Tap
            key={step}
            role="radio"
            aria-checked={step === rating}
            aria-label={t('catalogue.reviews.stars', { count: step })}
            onPress={() => field.onChange(step)}
            style={styles.target}
          >
            <OneStar lit={step <= rating} size={32} />
          </Tap>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  target: { width: TOUCH, height: TOUCH, justifyContent: 'center' },
});
