import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { EntryKind, OpenedEntry } from '../../../domain/staff/editing';
import { DescribedFields } from '../../components/staff/editor/DescribedFields';
import { DESCRIPTIONS } from '../../components/staff/editor/descriptions';
import { Button, Inline, LoadedScreen, Note, Screen, SubmitButton } from '../../components/ui';
import { useArchiving, useEntry, useEntryForm, type EntryForm } from '../../hooks/staff/useEntries';
import { useLocale } from '../../hooks/useLocale';
import { askFirst } from '../../stores/overlays';
import type { ScreenProps } from '../../types/routes';

function ArchiveButton({
  kind,
  id,
  archived,
}: {
  kind: EntryKind;
  id: string;
  archived: boolean;
}): ReactNode {
  const { t } = useLocale();
  const { start, pending } = useArchiving(kind, id);
  if (archived)
    return (
      <Button
        look="outline"
        label={t('staff.editor.restore')}
        busy={pending}
        onPress={() => start(false)}
      />
    );
  const action = t('staff.editor.archive');
  return (
    <Button
      look="refusal"
      label={action}
      busy={pending}
      onPress={() =>
        askFirst({
          title: action,
          text: t('staff.editor.archiveText'),
          action,
          destructive: true,
          onConfirm: () => start(true),
        })
      }
    />
  );
}

/** Saving or, once a colleague has saved since the draft began, the choice between the two versions. */
function Saving({ form, entry }: { form: EntryForm; entry: OpenedEntry }): ReactNode {
  const { t } = useLocale();
  const basedOn: unknown = useWatch({ control: form.control, name: 'basedOn' });
  // After a lost response, `entry.editId` is this form's own `requestId`.
  const hasConflict = entry.editId !== basedOn && entry.editId !== form.requestId;
  if (!hasConflict) return <SubmitButton form={form} label={t('common.save')} />;

  const keepMine = (): void => form.fields.setValue('basedOn', entry.editId);
  const takeTheirs = (): void => {
    form.fields.reset(entry.content);
    keepMine();
  };
  return (
    <>
      <Note tone="caution" text={t('errors.editedMeanwhile')} />
      <Inline>
        <Button grow look="outline" label={t('staff.editor.keepMine')} onPress={keepMine} />
        <Button grow label={t('staff.editor.takeTheirs')} onPress={takeTheirs} />
      </Inline>
    </>
  );
}

function Editing({
  kind,
  id,
  entry,
}: {
  kind: EntryKind;
  id?: string;
  entry: OpenedEntry;
}): ReactNode {
  const { t } = useLocale();
  const { schema, fields, Preview } = DESCRIPTIONS[kind];
  const form = useEntryForm(kind, id, schema, entry);
  return (
    <Screen
      title={t(id ? 'common.edit' : 'staff.editor.add')}
      subtitle={t(`staff.kinds.${kind}`)}
      actions={Preview && <Preview form={form} />}
      footer={<Saving form={form} entry={entry} />}
    >
      {entry.archived && <Note tone="caution" text={t('staff.editor.isArchived')} />}
      <DescribedFields control={form.control} fields={fields(t)} />
      {!!id && <ArchiveButton kind={kind} id={id} archived={entry.archived} />}
    </Screen>
  );
}

export function EditEntryScreen({ route }: ScreenProps<'EditEntry'>): ReactNode {
  const { kind, id } = route.params;
  return (
    <LoadedScreen source={useEntry(kind, id, DESCRIPTIONS[kind].blank)}>
      {entry => <Editing kind={kind} id={id} entry={entry} />}
    </LoadedScreen>
  );
}
