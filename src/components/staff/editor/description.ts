import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { EntryForm } from '../../../hooks/staff/useEntries';
import type { FieldProps } from '../../ui';
import type { ChoiceFieldProps } from '../../ui/form/ChoiceField';

export type EntryFieldProps = FieldProps<FieldValues, unknown>;

export interface ListDescription {
  type: 'list';
  /** The fields of each item. Their names are relative to it, and '' is the item itself. */
  fields: FieldDescription[];
  newItem: () => object;
  max: number;
}

export type FieldDescription = Omit<EntryFieldProps, 'control'> &
  (
    | { type: 'text' | 'bilingual'; multiline?: boolean }
    | { type: 'figure'; unit?: string }
    | { type: 'money' }
    | { type: 'choice'; options: ChoiceFieldProps<FieldValues, unknown>['options'] }
    | { type: 'photos' | 'audio' | 'video'; max: number }
    | { type: 'own'; Field: ComponentType<EntryFieldProps> }
    | ListDescription
  );

/** All that the editor needs to know of a kind of entry. */
export interface EntryDescription {
  icon: LucideIcon;
  schema: z.ZodType<unknown, FieldValues>;
  blank: FieldValues;
  /** A nested list stands side by side. */
  fields: (t: TFunction) => (FieldDescription | FieldDescription[])[];
  Preview?: ComponentType<{ form: EntryForm }>;
}

export const NO_TEXT = { zh: '', en: '' };
