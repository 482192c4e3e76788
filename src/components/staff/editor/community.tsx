import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { CIRCLE_KINDS, circleContentSchema } from '../../../../domain/community/circle';
import { ModelField } from '../../catalogue/ModelSheet';
import { CityField } from '../../ui';
import { NO_TEXT, type EntryDescription, type EntryFieldProps } from './description';

const useKind = ({ control }: EntryFieldProps): unknown => useWatch({ control, name: 'kind' });

function ModelOfCircle(field: EntryFieldProps): ReactNode {
  return useKind(field) === 'model' && <ModelField {...field} />;
}

function CityOfGroup(field: EntryFieldProps): ReactNode {
  return useKind(field) === 'group' && <CityField {...field} />;
}

export const circle: EntryDescription = {
  icon: UsersRound,
  schema: circleContentSchema,
  blank: {
    kind: 'region',
    name: '',
    nameEn: '',
    about: NO_TEXT,
    photoUrl: null,
    modelId: null,
    city: null,
  },
  fields: t => [
    { type: 'photos', name: 'photoUrl', label: t('staff.fields.cover'), max: 1 },
    {
      type: 'choice',
      name: 'kind',
      label: t('community.form.kind'),
      options: CIRCLE_KINDS.map(value => ({ value, label: t(`community.kinds.${value}`) })),
    },
    { type: 'own', name: 'modelId', label: t('catalogue.model'), Field: ModelOfCircle },
    { type: 'own', name: 'city', label: t('common.city'), Field: CityOfGroup },
    { type: 'text', name: 'name', label: t('community.form.name') },
    {
      type: 'text',
      name: 'nameEn',
      label: t('staff.editor.inEnglish', { label: t('community.form.name') }),
      hint: t('common.optional'),
    },
    { type: 'bilingual', name: 'about', label: t('community.form.about'), multiline: true },
  ],
};
