import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { showMobile } from '../../../domain/input/phone';
import {
  bookingFormSchema,
  slotFormSchema,
  towFormSchema,
} from '../../../domain/merchants/booking';
import type { requestFormSchema, Contact } from '../../../domain/merchants/dealing';
import { enquiryFormSchema } from '../../../domain/merchants/enquiry';
import type { Merchant } from '../../../domain/merchants/merchant';
import type { Offer } from '../../../domain/merchants/offer';
import { nextOpenDay, rentalPeriod, type Period } from '../../../domain/merchants/schedule';
import { sendBooking, sendEnquiry, sendTow } from '../../services/merchants/dealings';
import { lastContactStore } from '../../stores/merchants';
import type { Routes } from '../../types/routes';
import { useOwner, useSession } from '../accounts/useSession';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { useWhereAmI } from '../places/useWhereAmI';
import { useGo } from '../useGo';
import { useLocale } from '../useLocale';

/** A request changes the rider's lists and what is free. */
export const AFTER_A_REQUEST = [['dealings'], ['merchants']];

function useRequester(): {
  initial: z.input<typeof requestFormSchema>;
  remember: (contact: Contact) => void;
} {
  const store = lastContactStore(useOwner());
  const last = useStore(store);
  const { identity } = useSession();
  return {
    initial: {
      name: last.name,
      phone: showMobile(last.phone || (identity?.phone ?? '')),
      note: '',
    },
    remember: ({ name, phone }) => store.setState({ name, phone }),
  };
}

export function useEnquiryForm({ modelId = '', merchantId }: Routes['AskPrice'] = {}): FormOf<
  typeof enquiryFormSchema
> {
  const { t } = useLocale();
  const go = useGo();
  const { initial, remember } = useRequester();
  return useSubmitForm({
    schema: enquiryFormSchema,
    initial: { ...initial, modelId, merchantIds: merchantId ? [merchantId] : [] },
    draft: { title: t('enquiries.ask') },
    async send(values, groupId) {
      await sendEnquiry({ ...values, groupId });
      remember(values);
      return groupId;
    },
    refresh: [['dealings']],
    onDone: groupId => go.replace('Quotes', { groupId }),
  });
}

export function useBookingForm(
  merchant: Merchant,
  offer: Offer,
  wished: Partial<Period>,
  now: number,
): FormOf<typeof bookingFormSchema> {
  const { t, language } = useLocale();
  const go = useGo();
  const { initial, remember } = useRequester();
  const period = rentalPeriod(
    { ...wished, firstDay: wished.firstDay ?? nextOpenDay(merchant, now) },
    now,
  );
  return useSubmitForm({
    schema: offer.kind === 'repair' ? slotFormSchema : bookingFormSchema,
    initial: { ...initial, ...period, hour: null },
    draft: { title: t('bookings.draft', { title: offer.title[language] }) },
    async send(values, id) {
      const booked = await sendBooking({
        ...values,
        id,
        offerId: offer.id,
        price: offer.price,
        deposit: offer.vehicle?.deposit,
      });
      remember(values);
      return booked;
    },
    refresh: AFTER_A_REQUEST,
    onDone: booked => go.replace('Booking', booked),
  });
}

export function useTowForm(merchantId: string): FormOf<typeof towFormSchema> {
  const go = useGo();
  const { initial, remember } = useRequester();
  const { position } = useWhereAmI({ ask: true });
  const form = useSubmitForm({
    schema: towFormSchema,
    initial: { ...initial, pickup: position },
    draft: {},
    async send(values, id) {
      const booked = await sendTow({ ...values, id, merchantId });
      remember(values);
      return booked;
    },
    refresh: [['dealings']],
    onDone: booked => go.replace('Booking', booked),
  });

  // A draft's pin may be from another day and road, so the first fix replaces it. A pin placed just now stays.
  const { fields } = form;
  const [drafted] = useState(() => fields.getValues('pickup'));
  useEffect(() => {
    if (position && isEqual(fields.getValues('pickup'), drafted))
      fields.setValue('pickup', position, { shouldValidate: true });
  }, [fields, position, drafted]);
  return form;
}
