import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import type { OfferKind } from '../../../domain/merchants/offer';
import { useOwnMerchant } from '../../hooks/merchants/useBusiness';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { EmptyState, LoadedScreen, Screen } from '../ui';

/** Loads the merchant for a screen about its offers. A dealer has brands in their place. */
export function WithOffers({
  children,
}: {
  children: (kind: OfferKind, merchantId: string) => ReactNode;
}): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <LoadedScreen source={useOwnMerchant()}>
      {({ kind, id }) =>
        kind === 'dealer' ? (
          <Screen title={t('merchants.offers.dealer')}>
            <EmptyState
              icon={Store}
              title={t('business.offers.onPage')}
              action={{
                label: t('business.page.title'),
                onPress: () => go.replace('EditMerchant'),
              }}
            />
          </Screen>
        ) : (
          children(kind, id)
        )
      }
    </LoadedScreen>
  );
}
