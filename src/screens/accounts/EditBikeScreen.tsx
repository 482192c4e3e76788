import type { ReactNode } from 'react';
import type { Bike } from '../../../domain/accounts/belongings';
import { kilometres } from '../../../domain/core/figures';
import { ModelField } from '../../components/catalogue/ModelSheet';
import {
  AmountField,
  Button,
  FieldPair,
  LoadedScreen,
  Note,
  Screen,
  SubmitButton,
  TextField,
} from '../../components/ui';
import { useBike, useBikeForm, useRemoveBike } from '../../hooks/accounts/useGarage';
import { useLocale } from '../../hooks/useLocale';
import { askFirst } from '../../stores/overlays';
import type { ScreenProps } from '../../types/routes';

function BikeForm({ bike }: { bike: Bike | null }): ReactNode {
  const { t } = useLocale();
  const form = useBikeForm(bike);
  const removal = useRemoveBike();
  const remove = (id: string): void =>
    askFirst({
      title: t('accounts.garage.removeQuestion'),
      action: t('common.remove'),
      destructive: true,
      onConfirm: () => removal.start(id),
    });
  return (
    <Screen
      title={t(bike ? 'accounts.garage.edit' : 'accounts.garage.add')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <ModelField control={form.control} name="modelId" label={t('catalogue.model')} />
      <TextField
        control={form.control}
        name="nickname"
        label={t('accounts.garage.nickname')}
        hint={t('common.optional')}
      />
      <FieldPair>
        <TextField
          figures
          control={form.control}
          name="year"
          label={t('common.year')}
          hint={t('common.optional')}
          inputMode="numeric"
        />
        <AmountField
          control={form.control}
          name="km"
          label={t('common.mileage')}
          hint={t('common.optional')}
          unit="km"
          show={kilometres}
        />
      </FieldPair>
      <Note text={t('accounts.garage.isPublic')} />
      {bike && (
        <Button
          look="refusal"
          label={t('accounts.garage.remove')}
          busy={removal.pending}
          onPress={() => remove(bike.id)}
        />
      )}
    </Screen>
  );
}

export function EditBikeScreen({ route }: ScreenProps<'EditBike'>): ReactNode {
  return (
    <LoadedScreen source={useBike(route.params?.bikeId)}>
      {bike => <BikeForm bike={bike} />}
    </LoadedScreen>
  );
}
