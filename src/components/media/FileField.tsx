import FileMusic from 'lucide-react-native/icons/file-music';
import Film from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useStore } from 'zustand';
import { MAX_FILE_MB } from '../../../domain/media/media';
import { useMediaField, type MediaChoice } from '../../hooks/media/useMediaField';
import { useLocale } from '../../hooks/useLocale';
import { uploadProgress } from '../../stores/uploads';
import { Button, FieldFrame, IconButton, Row, RowGroup, type FieldProps } from '../ui';

export interface FileFieldProps<Typed extends FieldValues, Values>
  extends FieldProps<Typed, Values>, MediaChoice {
  kind: 'audio' | 'video';
}

export function FileField<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  kind,
  use,
  max,
}: FileFieldProps<Typed, Values>): ReactNode {
  const { t } = useLocale();
  const { urls, pick, remove, error } = useMediaField(control, name, { kind, use, max });
  const progress = useStore(uploadProgress);

  const row = (url: string, index: number): ReactNode => {
    const share = progress[url];
    return (
      <Row
        key={url}
        icon={kind === 'audio' ? FileMusic : Film}
        label={t(`media.${kind}.numbered`, { number: index + 1 })}
        value={typeof share === 'number' ? `${Math.round(share * 100)}%` : undefined}
        destructive={share instanceof Error}
        trailing={
          <IconButton bare icon={Trash} label={t('common.remove')} onPress={() => remove(url)} />
        }
      />
    );
  };

  return (
    <FieldFrame
      label={label}
      hint={t(`media.${kind}.formats`, { megabytes: MAX_FILE_MB })}
      error={error}
    >
      {urls.length > 0 && <RowGroup>{urls.map(row)}</RowGroup>}
      {urls.length < max && (
        <Button look="outline" icon={Plus} label={t(`media.${kind}.add`)} onPress={pick} />
      )}
    </FieldFrame>
  );
}
