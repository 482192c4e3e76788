import { xor } from 'es-toolkit/array/xor';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  ARTICLE_TYPES,
  articleContentSchema,
  type ArticleContent,
} from '../../../../domain/articles/article';
import { embed } from '../../../../domain/articles/markdown';
import { modelTitle } from '../../../../domain/catalogue/published';
import { MAX_COMPARED } from '../../../../domain/catalogue/specSheet';
import { useModelCards } from '../../../hooks/catalogue/useCatalogue';
import { useMediaPicker, type MediaChoice } from '../../../hooks/media/useMediaField';
import type { EntryForm } from '../../../hooks/staff/useEntries';
import { useLocale } from '../../../hooks/useLocale';
import { ArticleBody } from '../../articles/ArticleBody';
import { ArticleHead } from '../../articles/ArticleHead';
import { ModelSheet } from '../../catalogue/ModelSheet';
import { Button, Chip, FieldFrame, Inline, Sheet } from '../../ui';
import { NO_TEXT, type EntryDescription, type EntryFieldProps } from './description';

function EmbedChip({
  control,
  name,
  kind,
}: EntryFieldProps & Pick<MediaChoice, 'kind'>): ReactNode {
  const { t } = useLocale();
  const chinese = useController({ control, name: `${name}.zh` }).field;
  const english = useController({ control, name: `${name}.en` }).field;
  const { pick } = useMediaPicker({ kind, use: 'house', max: 1 }, ([url = '']) => {
    for (const body of english.value ? [chinese, english] : [chinese])
      body.onChange(`${String(body.value)}\n\n${embed(kind, url)}\n\n`);
  });
  return <Chip icon={Plus} label={t(`staff.fields.embeds.${kind}`)} onPress={pick} />;
}

function EmbedField(field: EntryFieldProps): ReactNode {
  return (
    <FieldFrame label={field.label}>
      <Inline wrap>
        {(['photo', 'audio', 'video'] as const).map(kind => (
          <EmbedChip key={kind} kind={kind} {...field} />
        ))}
      </Inline>
    </FieldFrame>
  );
}

function ModelsField({ control, name, label }: EntryFieldProps): ReactNode {
  const { t, language } = useLocale();
  const { field } = useController({ control, name });
  const [choosing, setChoosing] = useState(false);
  const models = useModelCards(field.value as string[]).data ?? [];
  const toggle = (id: string): void =>
    field.onChange(
      xor(
        models.map(model => model.id),
        [id],
      ),
    );
  return (
    <FieldFrame label={label}>
      <Inline wrap>
        {models.map(model => (
          <Chip
            key={model.id}
            active
            icon={X}
            label={modelTitle(language, model)}
            onPress={() => toggle(model.id)}
          />
        ))}
        {models.length < MAX_COMPARED && (
          <Chip icon={Plus} label={t('catalogue.compare.add')} onPress={() => setChoosing(true)} />
        )}
      </Inline>
      {choosing && <ModelSheet onChange={toggle} onClose={() => setChoosing(false)} />}
    </FieldFrame>
  );
}

function Preview({ form }: { form: EntryForm }): ReactNode {
  const { t } = useLocale();
  const [content, setContent] = useState<ArticleContent | null>(null);
  return (
    <>
      <Button
        look="plain"
        label={t('staff.editor.preview')}
        onPress={() => setContent(form.fields.getValues() as ArticleContent)}
      />
      {content && (
        <Sheet tall title={t('staff.editor.preview')} onClose={() => setContent(null)}>
          <ArticleHead content={content} />
          <ArticleBody content={content} />
        </Sheet>
      )}
    </>
  );
}

export const article: EntryDescription = {
  icon: Newspaper,
  schema: articleContentSchema,
  blank: {
    type: 'review',
    title: NO_TEXT,
    summary: NO_TEXT,
    body: NO_TEXT,
    coverUrl: null,
    modelIds: [],
    status: 'draft',
    archived: false,
  },
  Preview,
  fields: t => [
    { type: 'photos', name: 'coverUrl', label: t('staff.fields.cover'), max: 1 },
    {
      type: 'choice',
      name: 'type',
      label: t('staff.fields.type'),
      options: ARTICLE_TYPES.map(value => ({ value, label: t(`articles.types.${value}`) })),
    },
    { type: 'bilingual', name: 'title', label: t('staff.fields.title') },
    { type: 'bilingual', name: 'summary', label: t('staff.fields.summary') },
    {
      type: 'bilingual',
      name: 'body',
      label: t('staff.fields.body'),
      hint: t('staff.fields.bodyHint'),
      multiline: true,
    },
    { type: 'own', name: 'body', label: t('staff.fields.embed'), Field: EmbedField },
    { type: 'own', name: 'modelIds', label: t('staff.fields.models'), Field: ModelsField },
    {
      type: 'choice',
      name: 'status',
      label: t('staff.fields.status'),
      options: articleContentSchema.shape.status.options.map(value => ({
        value,
        label: t(`staff.editor.${value}`),
      })),
    },
  ],
};
