import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { yuan } from '../../../domain/core/figures';
import { ModelField } from '../../components/catalogue/ModelSheet';
import { ContactFields } from '../../components/merchants/ContactFields';
import { DealersField } from '../../components/merchants/DealersField';
import { Screen, SubmitButton } from '../../components/ui';
import { useModelCard } from '../../hooks/catalogue/useCatalogue';
import { useMerchant } from '../../hooks/merchants/useDirectory';
import { useEnquiryForm } from '../../hooks/merchants/useRequests';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

export function AskPriceScreen({ route }: ScreenProps<'AskPrice'>): ReactNode {
  const { t } = useLocale();
  const form = useEnquiryForm(route.params);
  const { control } = form;
  const model = useModelCard(useWatch({ control, name: 'modelId' }));
  const dealer = useMerchant(route.params?.merchantId).data;
  return (
    <Screen
      title={t('enquiries.ask')}
      footer={<SubmitButton form={form} label={t('enquiries.send')} />}
    >
      <ModelField
        control={control}
        name="modelId"
        label={t('catalogue.model')}
        brandIds={dealer?.brandIds}
        hint={model && t('enquiries.suggested', { price: yuan(model.suggestedPrice) })}
      />
      <DealersField control={control} brandId={model?.brandId} />
      <FormProvider {...form.fields}>
        <ContactFields notePrompt={t('enquiries.prompt')} />
      </FormProvider>
    </Screen>
  );
}
