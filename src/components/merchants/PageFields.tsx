import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { z } from 'zod';
import { CLOCK_TIMES, WEEKDAYS } from '../../../domain/merchants/hours';
import {
  MAX_MERCHANT_PHOTOS,
  type merchantPageSchema,
  type MerchantKind,
} from '../../../domain/merchants/merchant';
import { useBrandOptions } from '../../hooks/merchants/useDirectory';
import { useLocale } from '../../hooks/useLocale';
import { weekdayName } from '../../utils/merchantsText';
import { ADDRESS_INPUTS } from '../accounts/addressInputs';
import { PhotoField } from '../media/PhotoField';
import { PointField } from '../places/PointField';
import {
  CheckField,
  Chip,
  ChoiceSheet,
  CityField,
  FieldFrame,
  FieldPair,
  Inline,
  PickerField,
  TextField,
} from '../ui';
import type { Option } from '../ui/Tabs';

type Typed = z.input<typeof merchantPageSchema>;

const TIME_OPTIONS = CLOCK_TIMES.map(time => ({ value: time, label: time }));

function SeveralField({
  name,
  label,
  hint,
  options,
}: {
  name: 'brandIds' | 'hours.days';
  label: string;
  hint?: string;
  options: readonly Option<string | number>[];
}): ReactNode {
  const { field, fieldState } = useController<Typed, typeof name>({ name });
  const chosen: (string | number)[] = field.value;
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Inline wrap role="group" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            active={chosen.includes(option.value)}
            onPress={() => field.onChange(xor(chosen, [option.value]))}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}

/** A merchant's public page, in the application and in its own form. */
export function PageFields({ kind }: { kind: MerchantKind }): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<Typed>();
  const brands = useBrandOptions();
  return (
    <>
      <PhotoField
        control={control}
        name="photoUrls"
        max={MAX_MERCHANT_PHOTOS}
        label={t('business.page.photos')}
        hint={t('business.page.photosHint')}
      />
      <TextField
        figures
        control={control}
        name="phone"
        label={t('business.page.phone')}
        hint={t('business.page.phoneHint')}
        {...ADDRESS_INPUTS.phone}
      />
      <CityField control={control} name="city" label={t('common.city')} />
      <TextField
        control={control}
        name="address"
        label={t('business.page.address')}
        autoComplete="street-address"
      />
      <PointField control={control} name="place" label={t('business.page.pin')} />
      <SeveralField
        name="hours.days"
        label={t('business.page.days')}
        options={WEEKDAYS.map(value => ({ value, label: weekdayName(value) }))}
      />
      <FieldPair>
        {(['opens', 'closes'] as const).map(edge => (
          <PickerField
            key={edge}
            control={control}
            name={`hours.${edge}`}
            label={t(`business.page.${edge}`)}
            show={String}
            sheet={choice => (
              <ChoiceSheet title={t(`business.page.${edge}`)} options={TIME_OPTIONS} {...choice} />
            )}
          />
        ))}
      </FieldPair>
      {kind === 'dealer' && (
        <SeveralField
          name="brandIds"
          label={t('merchants.offers.dealer')}
          hint={t('business.page.brandsHint')}
          options={brands}
        />
      )}
      {kind === 'repair' && (
        <>
          <TextField
            figures
            control={control}
            name="bays"
            label={t('business.page.bays')}
            hint={t('business.page.baysHint')}
            inputMode="numeric"
          />
          <CheckField control={control} name="offersTowing" label={t('business.page.towing')} />
        </>
      )}
      <TextField
        multiline
        control={control}
        name="about"
        label={t('business.page.about')}
        hint={t('common.optional')}
      />
    </>
  );
}
