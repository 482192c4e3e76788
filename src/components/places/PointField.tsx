import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { pointSchema } from '../../../domain/places/geo';
import { useWhereAmI } from '../../hooks/places/useWhereAmI';
import { useLocale } from '../../hooks/useLocale';
import { Button, FieldFrame, type FieldProps } from '../ui';
import { LocationNote } from './LocationNote';
import { PlaceMap, type PlaceMapProps } from './PlaceMap';

/** A field that holds a `Point`, or null until one is tapped. `lines` are drawn as a guide. */
export function PointField<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  lines,
}: FieldProps<Typed, Values> & Pick<PlaceMapProps, 'lines'>): ReactNode {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name });
  const where = useWhereAmI();
  const { position } = where;
  const point = pointSchema.safeParse(field.value).data;
  // A tap does not move this, or the map would slide away under the finger.
  const [centre, setCentre] = useState(point);

  return (
    <FieldFrame label={label} hint={hint ?? t('places.pickHint')} error={fieldState.error?.message}>
      <PlaceMap
        label={label}
        height={260}
        fit={centre ? [centre] : (lines?.flat() ?? [])}
        lines={lines}
        pins={point ? [{ ...point, id: name, label, tone: 'caution' }] : []}
        selectedId={name}
        me={position}
        onPick={field.onChange}
      />
      <LocationNote where={where} />
      {position && (
        <Button
          look="tinted"
          icon={LocateFixed}
          label={t('places.useMine')}
          onPress={() => {
            field.onChange(position);
            setCentre(position);
          }}
        />
      )}
    </FieldFrame>
  );
}
