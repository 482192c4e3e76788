import { useMemo } from 'react';
import type { z } from 'zod';
import { addDays, dayOf } from '../../../domain/core/time';
import { applicationFormSchema, type Application } from '../../../domain/merchants/application';
import { showBusinessPhone } from '../../../domain/merchants/businessPhone';
import type { Enquiry } from '../../../domain/merchants/enquiry';
import { WEEKDAYS } from '../../../domain/merchants/hours';
import { merchantPageSchema, type Merchant } from '../../../domain/merchants/merchant';
import {
  OFFER_RULES,
  type offerFormSchema,
  type Offer,
  type OfferKind,
} from '../../../domain/merchants/offer';
import { datedQuoteSchema, type quoteSchema } from '../../../domain/merchants/quote';
import {
  applicationFeed,
  dropOffer,
  sendApplication,
  sendOffer,
  sendPage,
  sendQuote,
} from '../../services/merchants/business';
import { readMerchantOf } from '../../services/merchants/directory';
import { useCity } from '../accounts/usePreferences';
import { useOwner } from '../accounts/useSession';
import { useAction, type Action } from '../data/useAction';
import { useLive } from '../data/useLive';
import { useLoad, type Loadable } from '../data/useLoad';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { useFinish } from '../useFinish';
import { useLocale } from '../useLocale';

const BLANK_PAGE: z.input<typeof merchantPageSchema> = {
  photoUrls: [],
  about: '',
  city: '',
  address: '',
  place: null,
  phone: '',
  hours: { days: WEEKDAYS, opens: '09:00', closes: '18:00' },
  brandIds: [],
  offersTowing: false,
  bays: 1,
};

export function useApplication(): Loadable<Application | null> {
  return useLive({ key: ['application'], feed: applicationFeed(useOwner()) });
}

export function useApplicationForm(
  earlier: Application | null,
  onDone: () => void,
): FormOf<typeof applicationFormSchema> {
  const { t } = useLocale();
  return useSubmitForm({
    schema: applicationFormSchema,
    initial: {
      ...BLANK_PAGE,
      city: useCity(),
      ...earlier?.page,
      kind: earlier?.kind ?? 'dealer',
      name: earlier?.name ?? '',
      credentialUrls: earlier?.credentialUrls ?? [],
    },
    draft: { title: t('business.apply.title') },
    send: values => sendApplication(values),
    onDone,
  });
}

export function useOwnMerchant(): Loadable<Merchant> {
  const uid = useOwner();
  return useLoad({ key: ['merchants', 'own'], load: () => readMerchantOf(uid) });
}

export function usePageForm(merchant: Merchant): FormOf<typeof merchantPageSchema> {
  const { t } = useLocale();
  const page = merchantPageSchema.parse({ ...merchant, place: merchant });
  return useSubmitForm({
    schema: merchantPageSchema,
    initial: { ...page, phone: showBusinessPhone(page.phone) },
    draft: { title: t('business.page.title') },
    send: values => sendPage(values),
    refresh: [['merchants']],
    onDone: useFinish(t('common.saved')),
  });
}

export function useOfferForm(
  kind: OfferKind,
  offer: Offer | undefined,
): FormOf<typeof offerFormSchema> {
  const { t } = useLocale();
  return useSubmitForm({
    schema: OFFER_RULES[kind],
    initial: {
      name: offer && !offer.vehicle ? offer.title.zh : '',
      details: offer?.details ?? '',
      price: offer?.price ?? '',
      listPrice: offer?.listPrice ?? null,
      modelId: offer?.vehicle?.modelId ?? null,
      deposit: offer?.vehicle?.deposit ?? null,
      photoUrls: offer?.photoUrls ?? [],
    },
    draft: { title: t(`merchants.offers.${kind}`) },
    send: (values, requestId) => sendOffer({ ...values, id: offer?.id ?? requestId }),
    refresh: [['merchants']],
    onDone: useFinish(t('common.saved')),
  });
}

export function useRemoveOffer(): Action<string> {
  const { t } = useLocale();
  return useAction({
    run: (id: string) => dropOffer({ id }),
    refresh: [['merchants']],
    onDone: useFinish(t('business.offers.removed')),
  });
}

export function useQuoteForm(
  { id, quote, title }: Enquiry,
  now: number,
): FormOf<typeof quoteSchema> {
  const { t, language } = useLocale();
  return useSubmitForm({
    schema: useMemo(() => datedQuoteSchema(now), [now]),
    initial: quote ?? {
      bike: '',
      tax: '',
      plate: '',
      insurance: '',
      extras: 0,
      validUntil: addDays(dayOf(now), 7),
      remarks: '',
    },
    draft: { title: t('enquiries.draft', { title: title[language] }) },
    send: values => sendQuote({ ...values, id }),
    refresh: [['dealings']],
    onDone: useFinish(t('enquiries.quoteSent')),
  });
}
