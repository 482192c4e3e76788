import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { nameIn } from '../../../../domain/core/language';
import { useCatalogue } from '../../../hooks/catalogue/useCatalogue';
import { useGo } from '../../../hooks/useGo';
import { useLocale } from '../../../hooks/useLocale';
import { ChoiceSheet, Note, PickerField } from '../../ui';
import type { EntryFieldProps } from './description';

export function BrandField(field: EntryFieldProps): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const brands = useCatalogue().data?.brands;
  if (brands?.length === 0) {
    return (
      <Note
        tone="caution"
        icon={Tag}
        text={t('staff.fields.noBrands')}
        action={{
          label: t('staff.editor.add'),
          onPress: () => go.push('EditEntry', { kind: 'brand' }),
        }}
      />
    );
  }
  const collator = new Intl.Collator(language);
  const options = (brands ?? [])
    .map(brand => ({ value: brand.id, label: nameIn(language, brand) }))
    .sort((a, b) => collator.compare(a.label, b.label));
  return (
    <PickerField
      {...field}
      show={id => options.find(option => option.value === id)?.label ?? t('common.choose')}
      sheet={choice => <ChoiceSheet title={field.label} options={options} {...choice} />}
    />
  );
}
