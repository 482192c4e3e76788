import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { colors } from '../../constants/theme';
import type { AddressBook } from '../../hooks/shop/useAddresses';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Button, Loaded, Row, RowGroup, Sheet } from '../ui';
import { AddressRow } from './AddressRow';

export function AddressChoice({ book }: { book: AddressBook }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const [open, setOpen] = useState(false);
  const add = (): void => {
    setOpen(false);
    go.navigate('EditAddress');
  };
  const choose = (id: string): void => {
    setOpen(false);
    book.choose(id);
  };
  return (
    <Loaded source={book} skeleton={[84]}>
      {addresses => (
        <RowGroup title={t('shop.checkout.deliverTo')}>
          {book.chosen ? (
            <AddressRow address={book.chosen} onPress={() => setOpen(true)} />
          ) : (
            <Row
              icon={Plus}
              label={t('shop.address.add')}
              detail={t('shop.address.needed')}
              onPress={add}
            />
          )}
          {open && (
            <Sheet title={t('shop.checkout.deliverTo')} onClose={() => setOpen(false)}>
              <RowGroup>
                {addresses.map(address => (
                  <AddressRow
                    key={address.id}
                    address={address}
                    trailing={address === book.chosen && <Check size={18} color={colors.accent} />}
                    onPress={() => choose(address.id)}
                  />
                ))}
              </RowGroup>
              {book.loadMore && (
                <Button
                  look="plain"
                  label={t('common.showMore')}
                  busy={book.loadingMore}
                  onPress={book.loadMore}
                />
              )}
              <Button look="outline" icon={Plus} label={t('shop.address.add')} onPress={add} />
            </Sheet>
          )}
        </RowGroup>
      )}
    </Loaded>
  );
}
