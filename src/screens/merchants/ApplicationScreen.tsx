import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import type { Application } from '../../../domain/merchants/application';
import { MAX_MERCHANT_PHOTOS, MERCHANT_KINDS } from '../../../domain/merchants/merchant';
import { PhotoField } from '../../components/media/PhotoField';
import { ApplicationSummary } from '../../components/merchants/applications';
import { PageFields } from '../../components/merchants/PageFields';
import { applicationView } from '../../components/merchants/views';
import { NextStep } from '../../components/steps/NextStep';
import { Timeline } from '../../components/steps/Timeline';
import {
  Button,
  Card,
  ChoiceField,
  EmptyState,
  LoadedScreen,
  Note,
  Screen,
  SubmitButton,
  TextField,
} from '../../components/ui';
import { useHasAccess } from '../../hooks/accounts/useSession';
import { useApplication, useApplicationForm } from '../../hooks/merchants/useBusiness';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

function ApplicationForm({
  earlier,
  onDone,
}: {
  earlier: Application | null;
  onDone: () => void;
}): ReactNode {
  const { t } = useLocale();
  const form = useApplicationForm(earlier, onDone);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const reason = earlier?.timeline.at(-1)?.reason;
  return (
    <Screen
      title={t('business.apply.title')}
      footer={<SubmitButton form={form} label={t('business.apply.submit')} />}
    >
      <Note tone={reason ? 'caution' : 'accent'} text={reason ?? t('business.apply.intro')} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('business.apply.kind')}
        options={MERCHANT_KINDS.map(value => ({ value, label: t(`merchants.kinds.${value}`) }))}
      />
      <TextField
        control={control}
        name="name"
        label={t('business.apply.name')}
        hint={t('business.apply.nameHint')}
      />
      <PhotoField
        control={control}
        name="credentialUrls"
        use="private"
        max={MAX_MERCHANT_PHOTOS}
        label={t('business.apply.credentials')}
        hint={t('business.apply.credentialsHint')}
      />
      <FormProvider {...form.fields}>
        <PageFields kind={kind} />
      </FormProvider>
    </Screen>
  );
}

function Applying({ application }: { application: Application | null }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const [editing, setEditing] = useState(false);
  if (!application || editing)
    return <ApplicationForm earlier={application} onDone={() => setEditing(false)} />;
  return (
    <Screen
      title={t('business.apply.title')}
      footer={
        application.status === 'approved' ? (
          <Button label={t('business.inbox.title')} onPress={() => go.replace('MerchantInbox')} />
        ) : (
          <Button
            look={application.status === 'rejected' ? 'primary' : 'outline'}
            label={t('business.apply.edit')}
            onPress={() => setEditing(true)}
          />
        )
      }
    >
      <NextStep view={applicationView} doc={application} />
      <Card>
        <Timeline view={applicationView} doc={application} />
      </Card>
      <Card>
        <ApplicationSummary application={application} />
      </Card>
    </Screen>
  );
}

export function ApplicationScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const source = useApplication();
  if (useHasAccess('staff'))
    return (
      <Screen title={t('business.apply.title')}>
        <EmptyState
          icon={Store}
          title={t('errors.staffCannotApply')}
          action={{
            label: t('queue.title'),
            look: 'outline',
            onPress: () => go.replace('StaffQueue', { tab: 'merchants' }),
          }}
        />
      </Screen>
    );
  return (
    <LoadedScreen title={t('business.apply.title')} source={source}>
      {application => <Applying application={application} />}
    </LoadedScreen>
  );
}
