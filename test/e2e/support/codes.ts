import { issueCode } from '../../../functions/src/accounts/codes';
import { unique } from '../../support/makers';
import { backEnd } from './journey';

const extractCode = message => message.text.match(/\d{6}/)[0];

/** Asks for a code on the open form, and types the one that arrives. */
export async function enterCode(phone, address) {
  await phone.tap('Send code');
  await phone.sees('Sent to');
  await phone.fill({ Code: extractCode((await backEnd.sentTo(address)).at(-1)) });
}

/** Issues a code without the UI, so that it does not count against the rate limit that all browsers share. */
export async function createCode(channel, address) {
  const messages = [];
  const senders = { [channel]: async message => messages.push(message) };
  await issueCode({ ...backEnd.server, senders }, { channel, address }, 'en', unique('ip-'));
  return extractCode(messages[0]);
}
