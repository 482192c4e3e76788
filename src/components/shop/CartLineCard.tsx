import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_QTY, offerFor } from '../../../domain/shop/cart';
import type { Product } from '../../../domain/shop/product';
import { colors, space, TOUCH } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import type { CartLine } from '../../stores/cart';
import { askFirst } from '../../stores/overlays';
import { dotted } from '../../utils/text';
import { Card, Column, IconButton, Inline, Tap } from '../ui';
import { LineChange, LineLink } from './LineSummary';
import { Stepper } from './Stepper';

export interface CartLineCardProps {
  line: CartLine;
  products: readonly Product[] | undefined;
  onChange: (fields: Partial<CartLine>) => void;
}

export function CartLineCard({ line, products, onChange }: CartLineCardProps): ReactNode {
  const { t, language } = useLocale();
  const name = dotted(line.title[language], line.size);
  const Box = line.chosen ? SquareCheck : Square;
  const most = products ? (offerFor({ ...line, qty: MAX_QTY }, products)?.qty ?? 0) : MAX_QTY;
  const remove = (): void =>
    askFirst({
      title: t('shop.cart.removeQuestion'),
      text: name,
      action: t('common.remove'),
      destructive: true,
      onConfirm: () => onChange({ qty: 0 }),
    });
  return (
    <Card role="article" style={styles.card}>
      <Tap
        role="checkbox"
        aria-label={name}
        aria-checked={line.chosen}
        onPress={() => onChange({ chosen: !line.chosen })}
        style={styles.box}
      >
        <Box size={22} color={line.chosen ? colors.accent : colors.soft} />
      </Tap>
      <Column fill gap="sm">
        <LineLink line={line} />
        <LineChange line={line} products={products} />
        <Inline style={styles.controls}>
          <IconButton bare icon={Trash} label={t('common.remove')} onPress={remove} />
          <Stepper value={line.qty} max={most} onChange={qty => onChange({ qty })} />
        </Inline>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: space.row, paddingLeft: 0 },
  box: { width: TOUCH, height: 64, alignItems: 'center', justifyContent: 'center' },
  controls: { justifyContent: 'flex-end' },
});
