import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import type { FavouriteKind } from '../../../domain/accounts/belongings';
import { colors } from '../../constants/theme';
import { useHeart } from '../../hooks/accounts/useFavourites';
import { useLocale } from '../../hooks/useLocale';
import { IconButton } from '../ui';

export function HeartButton({
  kind,
  id,
  bare,
}: {
  kind: FavouriteKind;
  id: string;
  bare?: boolean;
}): ReactNode {
  const { t } = useLocale();
  const { hearted, toggle } = useHeart(kind, id);
  return (
    <IconButton
      icon={Heart}
      bare={bare}
      fill={hearted ? colors.heart : undefined}
      label={t(hearted ? 'accounts.favourites.remove' : 'accounts.favourites.add')}
      onPress={toggle}
    />
  );
}
