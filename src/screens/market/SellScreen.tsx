import type { ReactNode } from 'react';
import { kilometres } from '../../../domain/core/figures';
import { EMISSION_STANDARDS, type Listing } from '../../../domain/market/listing';
import { LISTING_PHOTOS } from '../../../domain/market/selling';
import { ModelField } from '../../components/catalogue/ModelSheet';
import { PhotoField } from '../../components/media/PhotoField';
import { PayoutRow } from '../../components/payments/PayoutRow';
import {
  AmountField,
  ChoiceField,
  CityField,
  FieldPair,
  LoadedScreen,
  Note,
  Screen,
  SubmitButton,
  TextField,
} from '../../components/ui';
import { useListingToEdit, useSellForm } from '../../hooks/market/useSelling';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

function ListingForm({ listing }: { listing: Listing | null }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const form = useSellForm(listing);
  const { control } = form;
  return (
    <Screen
      title={t(listing ? 'market.sell.edit' : 'market.sell.title')}
      subtitle={t('market.sell.autosaves')}
      footer={<SubmitButton form={form} label={t('market.sell.submit')} />}
    >
      {listing?.rejectReason && (
        <Note tone="caution" text={t('market.own.rejected', { reason: listing.rejectReason })} />
      )}
      {listing?.status === 'live' && <Note tone="accent" text={t('market.sell.backToReview')} />}
      <PhotoField
        control={control}
        name="photoUrls"
        label={t('media.photos')}
        hint={t('market.sell.photosHint', LISTING_PHOTOS)}
        max={LISTING_PHOTOS.max}
      />
      <ModelField control={control} name="modelId" label={t('catalogue.model')} />
      <FieldPair>
        <TextField
          figures
          control={control}
          name="year"
          label={t('market.sell.year')}
          inputMode="numeric"
        />
        <TextField
          figures
          control={control}
          name="registeredMonth"
          label={t('market.facts.registered')}
          placeholder={t('market.sell.monthForm')}
          keyboardType="numbers-and-punctuation"
        />
      </FieldPair>
      <FieldPair>
        <AmountField
          control={control}
          name="km"
          label={t('market.measures.km')}
          unit="km"
          show={kilometres}
        />
        <TextField
          figures
          control={control}
          name="transfers"
          label={t('market.facts.transfers')}
          hint={t('market.sell.transfersHint')}
          inputMode="numeric"
        />
      </FieldPair>
      <ChoiceField
        control={control}
        name="emission"
        label={t('market.facts.emission')}
        options={EMISSION_STANDARDS.map(value => ({
          value,
          label: t(`market.emissions.${value}`),
        }))}
      />
      <FieldPair>
        <AmountField control={control} name="price" label={t('market.measures.price')} />
        <CityField control={control} name="city" label={t('common.city')} />
      </FieldPair>
      <TextField
        multiline
        control={control}
        name="description"
        label={t('market.sell.description')}
        placeholder={t('market.sell.descriptionPrompt')}
      />
      <TextField
        multiline
        control={control}
        name="faults"
        label={t('market.facts.faults')}
        placeholder={t('market.sell.faultsPrompt')}
        hint={t('market.sell.faultsHint')}
      />
      <PayoutRow onPress={() => go.navigate('PayoutAccount')} />
    </Screen>
  );
}

export function SellScreen({ route }: ScreenProps<'Sell'>): ReactNode {
  return (
    <LoadedScreen source={useListingToEdit(route.params?.listingId)}>
      {listing => <ListingForm listing={listing} />}
    </LoadedScreen>
  );
}
