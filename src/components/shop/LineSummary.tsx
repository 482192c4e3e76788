import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { yuan } from '../../../domain/core/figures';
import { meets, offerFor, type Line } from '../../../domain/shop/cart';
import type { Product } from '../../../domain/shop/product';
import { radii } from '../../constants/theme';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { dotted } from '../../utils/text';
import { Picture } from '../media/Picture';
import { Column, Inline, Note, Tap, Txt } from '../ui';

export function LineSummary({ line }: { line: Line }): ReactNode {
  const { t, language } = useLocale();
  return (
    <Inline gap="row">
      <Picture url={line.photoUrl} style={styles.picture} />
      <Column fill gap="xs">
        <Txt kind="label" numberOfLines={2}>
          {line.title[language]}
        </Txt>
        <Inline spread wrap>
          <Txt kind="fact" ink="soft">
            {line.size ? t('shop.sized', { size: line.size, qty: line.qty }) : `×${line.qty}`}
          </Txt>
          <Txt kind="figure">{yuan(line.price)}</Txt>
        </Inline>
      </Column>
    </Inline>
  );
}

export function LineLink({ line }: { line: Line }): ReactNode {
  const go = useGo();
  return (
    <Tap onPress={() => go.push('Product', { productId: line.productId })}>
      <LineSummary line={line} />
    </Tap>
  );
}

/** Says how today's price or stock differs from a line of the cart. */
export function LineChange({
  line,
  products,
}: {
  line: Line;
  products: readonly Product[] | undefined;
}): ReactNode {
  const { t } = useLocale();
  const offer = products ? offerFor(line, products) : line;
  if (meets(offer, line)) return null;
  if (!offer) return <Note tone="bad" text={t('shop.cart.unavailable')} />;
  return (
    <Note
      tone="caution"
      text={dotted(
        offer.price !== line.price &&
          t('shop.cart.repriced', { from: yuan(line.price), to: yuan(offer.price) }),
        offer.qty < line.qty && t('shop.onlyLeft', { stock: offer.qty }),
      )}
    />
  );
}

const styles = StyleSheet.create({ picture: { width: 72, height: 64, borderRadius: radii.input } });
