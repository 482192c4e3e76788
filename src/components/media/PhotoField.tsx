import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, radii, space } from '../../constants/theme';
import { usePhotoPicker, type PhotoUse } from '../../hooks/media/usePhotoPicker';
import { useLocale } from '../../hooks/useLocale';
import { uploadProgress } from '../../stores/uploads';
import { errorText } from '../../utils/errorText';
import { FieldFrame, Tap, Txt, type FieldProps } from '../ui';
import { PhotoTile } from './PhotoTile';

export interface PhotoFieldProps<Typed extends FieldValues, Values> extends FieldProps<
  Typed,
  Values
> {
  max: number;
  use?: PhotoUse;
}

/** Its value is a list of media URLs. `useSubmitForm` sees to it that they are uploaded before sending. */
export function PhotoField<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  max,
  use = 'public',
}: PhotoFieldProps<Typed, Values>): ReactNode {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name });
  const urls = field.value as string[];
  const picker = usePhotoPicker(use, picked => field.onChange([...urls, ...picked]));
  const failure = useStore(uploadProgress, state =>
    urls.map(url => state[url]).find(progress => progress instanceof Error),
  );

  const without = (url: string): string[] => urls.filter(other => other !== url);
  const moveTo = (url: string, index: number): void =>
    field.onChange([...without(url).slice(0, index), url, ...without(url).slice(index)]);

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error?.message ?? (failure && errorText(failure))}
    >
      <View style={styles.grid}>
        {urls.map((url, index) => (
          <View key={url} style={styles.cell}>
            <PhotoTile
              url={url}
              number={index + 1}
              onRetry={() => picker.retry(url)}
              onRemove={() => field.onChange(without(url))}
              onMoveEarlier={() => moveTo(url, index - 1)}
            />
          </View>
        ))}
        {urls.length < max && (
          <View style={styles.cell}>
            <Tap
              aria-label={t('media.addPhotos', { count: max })}
              onPress={() => picker.pick(max - urls.length)}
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
