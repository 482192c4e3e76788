import { backEnd } from './journey';

/** Asks for a code on the open form, and types the one that arrives. */
export async function enterCode(phone, address) {
  await phone.tap('Send code');
  await phone.sees('Sent to');
  await phone.fill({ Code: (await backEnd.sentTo(address)).at(-1).text.match(/\d{6}/)[0] });
}
