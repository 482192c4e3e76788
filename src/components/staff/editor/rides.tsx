import { randomUUID } from 'expo-crypto';
import FileUp from 'lucide-react-native/icons/file-up';
import Route from 'lucide-react-native/icons/route';
import { useMemo, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { kilometres } from '../../../../domain/core/figures';
import type { Point } from '../../../../domain/places/geo';
import { decodeLine } from '../../../../domain/places/lines';
import {
  MAX_CHECKPOINTS,
  routeContentSchema,
  type RouteLine,
} from '../../../../domain/rides/routeContent';
import { useGpxPicker } from '../../../hooks/staff/useGpxPicker';
import { useLocale } from '../../../hooks/useLocale';
import { PlaceMap } from '../../places/PlaceMap';
import { PointField } from '../../places/PointField';
import { Button, CityField, FieldFrame } from '../../ui';
import { nameFields } from './catalogue';
import type { EntryDescription, EntryFieldProps } from './description';

function useDrawnLine({ control }: EntryFieldProps): Point[] {
  const line = useWatch({ control, name: 'line' }) as RouteLine | null;
  return useMemo(() => decodeLine(line?.polyline ?? ''), [line?.polyline]);
}

function GpxField(props: EntryFieldProps): ReactNode {
  const { t } = useLocale();
  const { field, fieldState } = useController(props);
  const points = useDrawnLine(props);
  const picker = useGpxPicker(field.onChange);
  const line = field.value as RouteLine | null;
  return (
    <FieldFrame
      label={props.label}
      hint={line ? kilometres(line.lengthKm, 1) : props.hint}
      error={fieldState.error?.message}
    >
      {line && <PlaceMap label={props.label} height={220} fit={points} lines={[points]} />}
      <Button
        look="outline"
        icon={FileUp}
        label={t('staff.fields.chooseGpx')}
        busy={picker.pending}
        onPress={picker.start}
      />
    </FieldFrame>
  );
}

function PointOnRoute(props: EntryFieldProps): ReactNode {
  return <PointField {...props} lines={[useDrawnLine(props)]} />;
}

export const route: EntryDescription = {
  icon: Route,
  schema: routeContentSchema,
  blank: {
    name: '',
    nameEn: '',
    city: '',
    description: '',
    descriptionEn: '',
    line: null,
    checkpoints: [],
  },
  fields: t => [
    {
      type: 'own',
      name: 'line',
      label: t('staff.fields.line'),
      hint: t('staff.fields.lineHint'),
      Field: GpxField,
    },
    ...nameFields(t),
    { type: 'own', name: 'city', label: t('common.city'), Field: CityField },
    { type: 'text', name: 'description', label: t('staff.fields.description'), multiline: true },
    {
      type: 'text',
      name: 'descriptionEn',
      label: t('staff.editor.inEnglish', { label: t('staff.fields.description') }),
      hint: t('common.optional'),
      multiline: true,
    },
    {
      type: 'list',
      name: 'checkpoints',
      label: t('staff.fields.checkpoint'),
      max: MAX_CHECKPOINTS,
      newItem: () => ({ checkpointId: randomUUID(), name: '', nameEn: '', point: null }),
      fields: [
        ...nameFields(t),
        { type: 'own', name: 'point', label: t('staff.fields.place'), Field: PointOnRoute },
      ],
    },
  ],
};
