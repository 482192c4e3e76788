import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { lessonContentSchema, tipContentSchema } from '../../../../domain/licence/guides';
import { MAX_OPTIONS, questionContentSchema, TOPICS } from '../../../../domain/licence/question';
import { ChoiceField } from '../../ui';
import { NO_TEXT, type EntryDescription, type EntryFieldProps } from './description';

function AnswerField(field: EntryFieldProps): ReactNode {
  const options = useWatch({ control: field.control, name: 'options' }) as unknown[];
  return (
    <ChoiceField
      {...field}
      options={options.map((_, value) => ({ value, label: String(value + 1) }))}
    />
  );
}

export const question: EntryDescription = {
  icon: ListChecks,
  schema: questionContentSchema,
  blank: {
    topic: '',
    text: NO_TEXT,
    options: [NO_TEXT, NO_TEXT],
    answerIndex: null,
    explanation: NO_TEXT,
    source: NO_TEXT,
    archived: false,
  },
  fields: t => [
    {
      type: 'choice',
      name: 'topic',
      label: t('staff.fields.topic'),
      options: TOPICS.map(value => ({ value, label: t(`licence.topics.${value}`) })),
    },
    { type: 'bilingual', name: 'text', label: t('staff.fields.question'), multiline: true },
    {
      type: 'list',
      name: 'options',
      label: t('staff.fields.option'),
      max: MAX_OPTIONS,
      newItem: () => NO_TEXT,
      fields: [{ type: 'bilingual', name: '', label: t('staff.fields.text') }],
    },
    { type: 'own', name: 'answerIndex', label: t('staff.fields.answer'), Field: AnswerField },
    {
      type: 'bilingual',
      name: 'explanation',
      label: t('staff.fields.explanation'),
      multiline: true,
    },
    { type: 'bilingual', name: 'source', label: t('staff.fields.source') },
  ],
};

export const tip: EntryDescription = {
  icon: Lightbulb,
  schema: tipContentSchema,
  blank: { subject: 'theory', title: NO_TEXT, text: NO_TEXT, order: 100, archived: false },
  fields: t => [
    {
      type: 'choice',
      name: 'subject',
      label: t('staff.fields.subject'),
      options: tipContentSchema.shape.subject.options.map(value => ({
        value,
        label: t(`licence.subjects.${value}`),
      })),
    },
    { type: 'bilingual', name: 'title', label: t('staff.fields.title') },
    { type: 'bilingual', name: 'text', label: t('staff.fields.text'), multiline: true },
    {
      type: 'figure',
      name: 'order',
      label: t('staff.fields.order'),
      hint: t('staff.fields.orderHint'),
    },
  ],
};

export const lesson: EntryDescription = {
  icon: MonitorPlay,
  schema: lessonContentSchema,
  blank: { ...tip.blank, videoUrl: null, coverUrl: null },
  fields: t => [
    { type: 'photos', name: 'coverUrl', label: t('staff.fields.cover'), max: 1 },
    { type: 'video', name: 'videoUrl', label: t('staff.fields.video'), max: 1 },
    ...tip.fields(t),
  ],
};
