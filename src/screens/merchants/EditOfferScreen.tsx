import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { MAX_MERCHANT_PHOTOS } from '../../../domain/merchants/merchant';
import type { Offer, OfferKind } from '../../../domain/merchants/offer';
import { ModelField } from '../../components/catalogue/ModelSheet';
import { PhotoField } from '../../components/media/PhotoField';
import { WithOffers } from '../../components/merchants/WithOffers';
import {
  AmountField,
  FieldPair,
  IconButton,
  LoadedScreen,
  Screen,
  SubmitButton,
  TextField,
} from '../../components/ui';
import { useOfferForm, useRemoveOffer } from '../../hooks/merchants/useBusiness';
import { useOffer } from '../../hooks/merchants/useDirectory';
import { useLocale } from '../../hooks/useLocale';
import { askFirst } from '../../stores/overlays';
import type { ScreenProps } from '../../types/routes';

const SECOND_AMOUNTS = { repair: [], rental: ['deposit'], school: ['listPrice'] } as const;

function OfferForm({ kind, offer }: { kind: OfferKind; offer?: Offer }): ReactNode {
  const { t, language } = useLocale();
  const form = useOfferForm(kind, offer);
  const removal = useRemoveOffer();
  const { control } = form;
  const remove = ({ id, title }: Offer): void =>
    askFirst({
      title: t('business.offers.remove', { title: title[language] }),
      text: t('business.offers.removeHint'),
      action: t('common.remove'),
      destructive: true,
      onConfirm: () => removal.start(id),
    });
  return (
    <Screen
      title={offer ? offer.title[language] : t(`business.offers.add.${kind}`)}
      actions={
        offer && (
          <IconButton
            icon={Trash}
            label={t('common.remove')}
            disabled={removal.pending}
            onPress={() => remove(offer)}
          />
        )
      }
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      {kind === 'rental' ? (
        <>
          <PhotoField
            control={control}
            name="photoUrls"
            max={MAX_MERCHANT_PHOTOS}
            label={t('media.photos')}
            hint={t('business.offers.photosHint')}
          />
          <ModelField
            control={control}
            name="modelId"
            label={t('catalogue.model')}
            hint={t('business.offers.oneEach')}
          />
        </>
      ) : (
        <TextField control={control} name="name" label={t('business.offers.name')} />
      )}
      <FieldPair>
        {[
          <AmountField
            key="price"
            control={control}
            name="price"
            label={t(`business.offers.price.${kind}`)}
          />,
          ...SECOND_AMOUNTS[kind].map(name => (
            <AmountField key={name} control={control} name={name} label={t(`bookings.${name}`)} />
          )),
        ]}
      </FieldPair>
      <TextField
        multiline
        control={control}
        name="details"
        label={t('business.offers.details')}
        hint={t('common.optional')}
      />
    </Screen>
  );
}

function ExistingOffer({ id }: { id: string }): ReactNode {
  return (
    <LoadedScreen source={useOffer(id)}>
      {offer => <OfferForm kind={offer.kind} offer={offer} />}
    </LoadedScreen>
  );
}

export function EditOfferScreen({ route }: ScreenProps<'EditOffer'>): ReactNode {
  const id = route.params?.offerId;
  return id ? (
    <ExistingOffer id={id} />
  ) : (
    <WithOffers>{kind => <OfferForm kind={kind} />}</WithOffers>
  );
}
