import { reject, textField } from '../input/fields';
import { compactNumber, parseMobile, showMobile } from '../input/phone';

/** A mobile number, a landline with its area code, or a 400 or 800 line, in the form that is dialled. */
function parseBusinessPhone(text: string): string | null {
  const number = compactNumber(text);
  if (/^[48]00\d{7}$/.test(number)) return number;
  const landline = /^(?:(?:\+|00)860?|0)((?:10|2\d)\d{8}|[3-9]\d{9,10})$/.exec(number)?.[1];
  return landline ? `0${landline}` : parseMobile(number);
}

export const businessPhoneField = textField(1, 40).transform(
  (text, context) => parseBusinessPhone(text) ?? reject(context, 'businessPhoneInvalid'),
);

export function showBusinessPhone(phone: string): string {
  return showMobile(phone).replace(/^(010|02\d|0\d{3}|[48]00)(\d+)(\d{4})$/, '$1 $2 $3');
}
