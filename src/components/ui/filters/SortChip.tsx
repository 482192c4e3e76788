import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../../hooks/useLocale';
import { Chip } from '../Chip';
import { ChoiceSheet, type ChoiceSheetProps } from '../sheets/ChoiceSheet';

export function SortChip<Value>(
  choice: Pick<ChoiceSheetProps<Value>, 'options' | 'value' | 'onChange'>,
): ReactNode {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  const label =
    choice.options.find(option => option.value === choice.value)?.label ?? t('common.sort');
  return (
    <>
      <Chip icon={ArrowUpDown} label={label} onPress={() => setOpen(true)} />
      {open && <ChoiceSheet title={t('common.sort')} onClose={() => setOpen(false)} {...choice} />}
    </>
  );
}
