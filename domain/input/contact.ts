import { z } from 'zod';
import { reject } from './fields';
import { parseMobile } from './phone';

const typed = z.string().trim().min(1).max(254);

export const mobileField = typed.transform(
  (text, context) => parseMobile(text) ?? reject(context, 'mobileInvalid'),
);

export const emailField = typed.transform((text, context) => {
  const email = text.normalize('NFKC').replace(/。/g, '.').toLowerCase();
  return z.email().safeParse(email).success ? email : reject(context, 'emailInvalid');
});
