import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import { isPublic, type Listing } from '../../../domain/market/listing';
import { HeartButton } from '../../components/accounts/HeartButton';
import { SafetyButton } from '../../components/community/SafetyButton';
import { EscrowSteps } from '../../components/market/EscrowSteps';
import { ListingActions } from '../../components/market/ListingActions';
import { ListingSummary, useListingFacts } from '../../components/market/ListingSummary';
import { PriceCheck } from '../../components/market/PriceCheck';
import { SellerWords } from '../../components/market/SellerWords';
import { ServiceLifeCard, TransferWarning } from '../../components/market/ServiceLifeCard';
import { TraderRow } from '../../components/market/TraderRow';
import { Gallery } from '../../components/media/Gallery';
import {
  Column,
  FactCards,
  IconButton,
  Inline,
  LoadedScreen,
  RowGroup,
  Screen,
  Section,
  Txt,
} from '../../components/ui';
import { useListing } from '../../hooks/market/useBrowsing';
import { useLocale } from '../../hooks/useLocale';
import { useShare } from '../../hooks/useShare';
import type { ScreenProps } from '../../types/routes';
import { dotted } from '../../utils/text';

function ListingPage({ listing }: { listing: Listing }): ReactNode {
  const { t, language } = useLocale();
  const share = useShare();
  const title = listing.title[language];
  return (
    <Screen
      heading={
        <Txt kind="name" numberOfLines={1}>
          {title}
        </Txt>
      }
      actions={
        isPublic(listing) && (
          <>
            <HeartButton kind="listing" id={listing.id} />
            <IconButton
              icon={Share2}
              label={t('common.share')}
              onPress={() => share(dotted(title, listing.year, yuan(listing.price)))}
            />
          </>
        )
      }
      footer={<ListingActions listing={listing} />}
    >
      <Gallery urls={listing.photoUrls} />
      <ListingSummary listing={listing} />
      <Column gap="sm">
        <TransferWarning listing={listing} />
        <FactCards facts={useListingFacts(listing)} />
        <ServiceLifeCard listing={listing} />
      </Column>
      <Section title={t('market.fromSeller')}>
        <Inline>
          <Column fill>
            <RowGroup>
              <TraderRow uid={listing.sellerId} side="seller" />
            </RowGroup>
          </Column>
          <SafetyButton type="listing" id={listing.id} authorId={listing.sellerId} />
        </Inline>
        <SellerWords listing={listing} />
      </Section>
      <PriceCheck listing={listing} />
      <EscrowSteps />
    </Screen>
  );
}

export function ListingScreen({ route }: ScreenProps<'Listing'>): ReactNode {
  return (
    <LoadedScreen source={useListing(route.params.listingId)}>
      {listing => <ListingPage listing={listing} />}
    </LoadedScreen>
  );
}
