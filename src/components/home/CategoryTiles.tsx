import { CommonActions } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Route from 'lucide-react-native/icons/route';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Tag from 'lucide-react-native/icons/tag';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { PlainRoute } from '../../types/routes';
import { TileGrid } from '../ui';
import { MERCHANT_ICONS } from '../merchants/views';

const CATEGORIES: { route: PlainRoute; icon: LucideIcon; label: ParseKeys }[] = [
  { route: 'NewBikes', icon: Motorbike, label: 'catalogue.newBikes' },
  { route: 'Electric', icon: Zap, label: 'catalogue.electric' },
  { route: 'Market', icon: Tag, label: 'market.tile' },
  { route: 'Shop', icon: ShoppingBag, label: 'shop.tile' },
  { route: 'Licence', icon: GraduationCap, label: 'licence.title' },
  { route: 'Rental', icon: MERCHANT_ICONS.rental, label: 'merchants.tiles.rental' },
  { route: 'RepairShops', icon: MERCHANT_ICONS.repair, label: 'merchants.tiles.repair' },
  { route: 'Rides', icon: Route, label: 'rides.title' },
];

export function CategoryTiles(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <TileGrid
      tiles={CATEGORIES.map(({ route, icon, label }) => ({
        icon,
        label: t(label),
        onPress: () => go.dispatch(CommonActions.navigate(route)),
      }))}
    />
  );
}
