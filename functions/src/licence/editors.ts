import {
  lessonContentSchema,
  lessonSchema,
  tipContentSchema,
  tipSchema,
} from '../../../domain/licence/guides';
import { questionContentSchema, questionSchema } from '../../../domain/licence/question';
import { editor } from '../staff/editor';
import { dated } from './fields';
import { publishQuestionBank } from './publish';

export const questionEditor = editor({
  collection: 'questions',
  titleField: 'text.zh',
  content: questionContentSchema,
  doc: questionSchema,
  summaryOf: question => ({ title: question.text }),
  fieldsOf: dated,
  afterwards: publishQuestionBank,
});

export const tipEditor = editor({
  collection: 'tips',
  titleField: 'title.zh',
  content: tipContentSchema,
  doc: tipSchema,
  summaryOf: tip => ({ title: tip.title }),
  fieldsOf: dated,
});

export const lessonEditor = editor({
  collection: 'lessons',
  titleField: 'title.zh',
  content: lessonContentSchema,
  doc: lessonSchema,
  summaryOf: lesson => ({ title: lesson.title, photoUrl: lesson.coverUrl }),
  fieldsOf: dated,
});
