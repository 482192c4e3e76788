import type { ReactNode } from 'react';
import type { Circle } from '../../../domain/community/circle';
import {
  Button,
  CityField,
  LoadedScreen,
  Note,
  Screen,
  SubmitButton,
  TextField,
} from '../../components/ui';
import { useCloseGroup, useGroupForm, useKnownCircle } from '../../hooks/community/useCircles';
import { useLocale } from '../../hooks/useLocale';
import { askFirst } from '../../stores/overlays';
import type { ScreenProps } from '../../types/routes';

function CloseButton({ circleId }: { circleId: string }): ReactNode {
  const { t } = useLocale();
  const { start, pending } = useCloseGroup();
  const action = t('community.groups.close');
  const ask = (): void =>
    askFirst({
      title: action,
      text: t('community.groups.closeText'),
      action,
      destructive: true,
      onConfirm: () => start(circleId),
    });
  return <Button look="refusal" label={action} busy={pending} onPress={ask} />;
}

function GroupForm({ group }: { group: Circle | null }): ReactNode {
  const { t } = useLocale();
  const form = useGroupForm(group);
  return (
    <Screen
      title={t(group ? 'community.groups.edit' : 'community.groups.start')}
      footer={
        <SubmitButton form={form} label={t(group ? 'common.save' : 'community.groups.create')} />
      }
    >
      <TextField control={form.control} name="name" label={t('community.form.name')} />
      <CityField control={form.control} name="city" label={t('common.city')} />
      <TextField
        multiline
        control={form.control}
        name="about"
        label={t('community.form.about')}
        placeholder={t('community.groups.prompt')}
      />
      {group ? <CloseButton circleId={group.id} /> : <Note text={t('community.groups.public')} />}
    </Screen>
  );
}

export function EditGroupScreen({ route }: ScreenProps<'EditGroup'>): ReactNode {
  return (
    <LoadedScreen source={useKnownCircle(route.params?.circleId)}>
      {group => <GroupForm group={group} />}
    </LoadedScreen>
  );
}
