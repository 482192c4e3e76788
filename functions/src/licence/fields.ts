import type { z } from 'zod';
import type { Lesson, LessonContent, Tip, TipContent } from '../../../domain/licence/guides';
import type { QuestionContent, questionSchema } from '../../../domain/licence/question';
import type { Server } from '../core/server';

/** Riders see a change to a question only after `publishQuestionBank`. */
export function questionFields(
  server: Server,
  content: QuestionContent,
): Omit<z.infer<typeof questionSchema>, 'id'> {
  return { ...content, updatedAt: server.now() };
}

export function tipFields(server: Server, content: TipContent): Omit<Tip, 'id'> {
  return { ...content, updatedAt: server.now() };
}

export function lessonFields(server: Server, content: LessonContent): Omit<Lesson, 'id'> {
  return { ...content, updatedAt: server.now() };
}
