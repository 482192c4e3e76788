import { z } from 'zod';
import { idSchema, timeSchema } from '../core/documents';
import { bilingualSchema } from '../core/language';
import { bilingualField } from '../input/bilingual';
import { amountField } from '../input/fields';
import { mediaUrlSchema } from '../media/media';

/** The four parts of the licence test, 科目一 to 科目四. */
const subjectSchema = z.enum(['theory', 'yard', 'road', 'safety']);

const typed = {
  subject: subjectSchema,
  title: bilingualField(1, 40),
  /** Its place in the list, lowest first. */
  order: amountField(0, 9999),
  archived: z.boolean(),
};

export const tipContentSchema = z.object({ ...typed, text: bilingualField(1, 600) });

export const lessonContentSchema = z.object({
  ...typed,
  text: bilingualField(0, 300),
  videoUrl: mediaUrlSchema,
  coverUrl: mediaUrlSchema.nullable(),
});
export type LessonContent = z.output<typeof lessonContentSchema>;

export const tipSchema = z.object({
  id: idSchema,
  subject: subjectSchema,
  title: bilingualSchema,
  text: bilingualSchema,
  order: z.int(),
  archived: z.boolean(),
  updatedAt: timeSchema,
});
export type Tip = z.infer<typeof tipSchema>;

export const lessonSchema = tipSchema.extend({
  videoUrl: mediaUrlSchema,
  coverUrl: z.string().nullable(),
});
export type Lesson = z.infer<typeof lessonSchema>;
