import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { z } from 'zod';
import type { Bounds } from '../../../../domain/core/figures';
import { amountField, because, orBlank } from '../../../../domain/input/fields';
import { useFields } from '../../../hooks/forms/useFields';
import { useLocale } from '../../../hooks/useLocale';
import { Chip } from '../Chip';
import { AmountField } from '../form/AmountField';
import { FieldPair } from '../form/Field';
import { Inline } from '../Stack';
import { FilterChip, type FilterChipProps } from './FilterChip';

export interface BoundsFilterProps extends Pick<FilterChipProps, 'title' | 'doneLabel'> {
  presets: readonly Bounds[];
  /** Writes a figure with its unit. */
  show: (value: number) => string;
  value: Bounds | undefined;
  onChange: (value: Bounds | undefined) => void;
}

const bound = orBlank(amountField(0, 100_000_000));
const boundsSchema = z
  .object({ min: bound, max: bound })
  .refine(({ min, max }) => (min ?? 0) <= (max ?? Infinity), because('boundsReversed', {}, 'max'));

export function boundsText({ min, max }: Bounds, show: BoundsFilterProps['show']): string {
  if (min === undefined) return max === undefined ? '' : `≤ ${show(max)}`;
  return max === undefined ? `≥ ${show(min)}` : `${show(min)} – ${show(max)}`;
}

function BoundsEditor({ presets, show, value, onChange }: BoundsFilterProps): ReactNode {
  const { t } = useLocale();
  const { fields } = useFields({
    schema: boundsSchema,
    initial: { min: value?.min ?? '', max: value?.max ?? '' },
  });

  const apply = useEffectEvent((typed: unknown) => {
    const { data } = boundsSchema.safeParse(typed);
    if (data)
      onChange(
        data.min === null && data.max === null
          ? undefined
          : { min: data.min ?? undefined, max: data.max ?? undefined },
      );
  });
  useEffect(
    () =>
      fields.subscribe({ formState: { values: true }, callback: ({ values }) => apply(values) }),
    [fields],
  );

  return (
    <>
      <FieldPair>
        <AmountField
          control={fields.control}
          name="min"
          label={t('common.atLeast')}
          show={show}
          placeholder={t('common.anyValue')}
        />
        <AmountField
          control={fields.control}
          name="max"
          label={t('common.atMost')}
          show={show}
          placeholder={t('common.anyValue')}
        />
      </FieldPair>
      <Inline wrap>
        {presets.map(preset => (
          <Chip
            key={boundsText(preset, show)}
            label={boundsText(preset, show)}
            active={preset.min === value?.min && preset.max === value?.max}
            onPress={() => fields.reset({ min: preset.min ?? '', max: preset.max ?? '' })}
          />
        ))}
      </Inline>
    </>
  );
}

export function BoundsFilter(props: BoundsFilterProps): ReactNode {
  const { title, doneLabel, value, show, onChange } = props;
  return (
    <FilterChip
      tall
      title={title}
      doneLabel={doneLabel}
      summary={boundsText(value ?? {}, show)}
      onClear={() => onChange(undefined)}
    >
      <BoundsEditor {...props} />
    </FilterChip>
  );
}
