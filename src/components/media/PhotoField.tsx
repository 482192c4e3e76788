import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { useMediaField, type MediaChoice } from '../../hooks/media/useMediaField';
import { useLocale } from '../../hooks/useLocale';
import { FieldFrame, Tap, Txt, type FieldProps } from '../ui';
import { PhotoTile } from './PhotoTile';

export interface PhotoFieldProps<Typed extends FieldValues, Values> extends FieldProps<
  Typed,
  Values
> {
  max: number;
  use?: MediaChoice['use'];
}

/** `useSubmitForm` sees to it that its photos are uploaded before sending. */
export function PhotoField<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  max,
  use = 'public',
}: PhotoFieldProps<Typed, Values>): ReactNode {
  const { t } = useLocale();
  const { urls, pick, retry, remove, moveTo, error } = useMediaField(control, name, {
    kind: 'photo',
    use,
    max,
  });

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.grid}>
        {urls.map((url, index) => (
          <View key={url} style={styles.cell}>
            <PhotoTile
              url={url}
              number={index + 1}
              onRetry={() => retry(url)}
              onRemove={() => remove(url)}
              onMoveEarlier={() => moveTo(url, index - 1)}
            />
          </View>
        ))}
        {urls.length < max && (
          <View style={styles.cell}>
            <Tap
              aria-label={t('media.addPhotos', { count: max })}
              onPress={pick}
              style={styles.add}
            >
              <ImagePlus size={24} color={colors.accent} />
              <Txt kind="fact" ink="soft">{`${urls.length}/${max}`}</Txt>
            </Tap>
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  add: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
});
