import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useLocale } from '../../../hooks/useLocale';
import { FileField } from '../../media/FileField';
import { PhotoField } from '../../media/PhotoField';
import {
  AmountField,
  Button,
  Card,
  ChoiceField,
  Column,
  FieldFrame,
  FieldPair,
  IconButton,
  Inline,
  TextField,
  Txt,
} from '../../ui';
import type { EntryFieldProps, FieldDescription, ListDescription } from './description';

type Described = Pick<EntryFieldProps, 'control'> & FieldDescription;

function ListField({
  control,
  name,
  label,
  hint,
  fields,
  newItem,
  max,
}: EntryFieldProps & ListDescription): ReactNode {
  const { t } = useLocale();
  const { fields: items, append, remove } = useFieldArray({ control, name });
  const { error } = control.getFieldState(name, useFormState({ control, name }));
  return (
    <FieldFrame label={label} hint={hint} error={error?.root?.message ?? error?.message}>
      {items.map((item, index) => {
        const title = `${label} ${index + 1}`;
        return (
          <Card key={item.id} role="group" aria-label={title}>
            <Inline spread>
              <Txt kind="label">{title}</Txt>
              <IconButton
                bare
                icon={Trash}
                label={t('common.remove')}
                onPress={() => remove(index)}
              />
            </Inline>
            <DescribedFields
              control={control}
              fields={fields.map(field => ({
                ...field,
                name: [name, index, field.name || []].flat().join('.'),
              }))}
            />
          </Card>
        );
      })}
      {items.length < max && (
        <Button
          look="outline"
          icon={Plus}
          label={t('staff.editor.addItem', { label })}
          onPress={() => append(newItem())}
        />
      )}
    </FieldFrame>
  );
}

function DescribedField(described: Described): ReactNode {
  const { t } = useLocale();
  const { control, name, label, hint } = described;
  const field = { control, name, label, hint };
  switch (described.type) {
    case 'text':
      return <TextField {...field} multiline={described.multiline} />;
    case 'bilingual':
      return (
        <Column gap="row">
          <TextField {...field} name={`${name}.zh`} multiline={described.multiline} />
          <TextField
            control={control}
            name={`${name}.en`}
            label={t('staff.editor.inEnglish', { label })}
            hint={t('common.optional')}
            multiline={described.multiline}
          />
        </Column>
      );
    case 'figure':
      return <TextField {...field} figures unit={described.unit} inputMode="decimal" />;
    case 'money':
      return <AmountField {...field} />;
    case 'choice':
      return <ChoiceField {...field} options={described.options} />;
    case 'photos':
      return <PhotoField {...field} use="house" max={described.max} />;
    case 'audio':
    case 'video':
      return <FileField {...field} use="house" kind={described.type} max={described.max} />;
    case 'list':
      return <ListField {...described} />;
    case 'own':
      return <described.Field {...field} />;
  }
}

export function DescribedFields({
  control,
  fields,
}: Pick<EntryFieldProps, 'control'> & {
  fields: (FieldDescription | FieldDescription[])[];
}): ReactNode {
  const draw = (field: FieldDescription): ReactNode => (
    <DescribedField key={`${field.name} ${field.type}`} control={control} {...field} />
  );
  return fields.map(field =>
    Array.isArray(field) ? (
      <FieldPair key={field[0]?.name}>{field.map(draw)}</FieldPair>
    ) : (
      draw(field)
    ),
  );
}
