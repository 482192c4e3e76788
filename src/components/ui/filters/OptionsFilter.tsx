import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';
import { Chip } from '../Chip';
import { Inline } from '../Stack';
import type { Option } from '../Tabs';
import { FilterChip, type FilterChipProps } from './FilterChip';

export interface OptionsFilterProps<Value> extends Pick<FilterChipProps, 'title' | 'doneLabel'> {
  options: readonly Option<Value>[];
  values: readonly Value[] | undefined;
  onChange: (values: Value[]) => void;
}

export function OptionsFilter<Value>({
  options,
  values = [],
  onChange,
  ...chip
}: OptionsFilterProps<Value>): ReactNode {
  const [first, ...others] = options.filter(option => values.includes(option.value));
  const summary = (first?.label ?? '') + (others.length > 0 ? ` +${others.length}` : '');
  return (
    <FilterChip {...chip} summary={summary} onClear={() => onChange([])}>
      <Inline wrap>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            active={values.includes(value)}
            onPress={() => onChange(xor(values, [value]))}
          />
        ))}
      </Inline>
    </FilterChip>
  );
}
