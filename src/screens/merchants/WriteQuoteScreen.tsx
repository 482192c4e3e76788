import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { yuan } from '../../../domain/core/figures';
import { MINUTE } from '../../../domain/core/time';
import type { Enquiry } from '../../../domain/merchants/enquiry';
import {
  type QUOTE_ITEMS,
  quoteSchema,
  quoteTotal,
  validityWindow,
} from '../../../domain/merchants/quote';
import { RiderNote } from '../../components/merchants/Receipts';
import {
  AmountField,
  DateField,
  FieldPair,
  LoadedScreen,
  Screen,
  SubmitButton,
  TextField,
} from '../../components/ui';
import { useModelCard } from '../../hooks/catalogue/useCatalogue';
import { useQuoteForm } from '../../hooks/merchants/useBusiness';
import { useEnquiry } from '../../hooks/merchants/useDealings';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';
import { dotted } from '../../utils/text';

function QuoteForm({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const { t, language } = useLocale();
  const now = useNow(MINUTE);
  const form = useQuoteForm(enquiry, now);
  const { control } = form;
  const model = useModelCard(enquiry.modelId);
  const quote = quoteSchema.safeParse(useWatch({ control })).data;
  const amount = (item: (typeof QUOTE_ITEMS)[number], hint?: string): ReactNode => (
    <AmountField control={control} name={item} label={t(`enquiries.items.${item}`)} hint={hint} />
  );
  return (
    <Screen
      title={t('enquiries.write')}
      subtitle={enquiry.title[language]}
      footer={
        <SubmitButton
          form={form}
          label={dotted(t('enquiries.sendQuote'), quote && yuan(quoteTotal(quote)))}
        />
      }
    >
      <RiderNote note={enquiry.note} />
      {amount('bike', model && t('enquiries.suggested', { price: yuan(model.suggestedPrice) }))}
      <FieldPair>
        {amount('tax')}
        {amount('plate')}
      </FieldPair>
      <FieldPair>
        {amount('insurance')}
        {amount('extras')}
      </FieldPair>
      <DateField
        control={control}
        name="validUntil"
        label={t('enquiries.validUntil')}
        {...validityWindow(now)}
      />
      <TextField
        multiline
        control={control}
        name="remarks"
        label={t('enquiries.remarks')}
        placeholder={t('enquiries.remarksPrompt')}
        hint={t('common.optional')}
      />
    </Screen>
  );
}

export function WriteQuoteScreen({ route }: ScreenProps<'WriteQuote'>): ReactNode {
  return (
    <LoadedScreen source={useEnquiry(route.params.enquiryId)} skeleton={[72, 72, 72]}>
      {enquiry => <QuoteForm enquiry={enquiry} />}
    </LoadedScreen>
  );
}
