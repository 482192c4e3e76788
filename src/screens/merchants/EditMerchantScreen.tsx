import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { Merchant } from '../../../domain/merchants/merchant';
import { PageFields } from '../../components/merchants/PageFields';
import { LoadedScreen, Screen, SubmitButton } from '../../components/ui';
import { useOwnMerchant, usePageForm } from '../../hooks/merchants/useBusiness';
import { useLocale } from '../../hooks/useLocale';

function PageForm({ merchant }: { merchant: Merchant }): ReactNode {
  const { t } = useLocale();
  const form = usePageForm(merchant);
  return (
    <Screen
      title={t('business.page.title')}
      subtitle={merchant.name}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <FormProvider {...form.fields}>
        <PageFields kind={merchant.kind} />
      </FormProvider>
    </Screen>
  );
}

export function EditMerchantScreen(): ReactNode {
  return (
    <LoadedScreen source={useOwnMerchant()}>
      {merchant => <PageForm merchant={merchant} />}
    </LoadedScreen>
  );
}
