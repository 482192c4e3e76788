import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { askFirst } from '../../stores/overlays';
import { IconButton } from '../ui';

export function DeleteButton({
  label,
  onConfirm,
}: {
  label: string;
  onConfirm: () => void;
}): ReactNode {
  const { t } = useLocale();
  const ask = (): void =>
    askFirst({
      title: label,
      text: t('community.forGood'),
      action: t('common.delete'),
      destructive: true,
      onConfirm,
    });
  return <IconButton bare icon={Trash} label={label} onPress={ask} />;
}
