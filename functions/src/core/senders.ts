import { createTransport } from 'nodemailer';
import type { Sender } from './server';

const TIMEOUT_MS = 10_000;

export function smtpSender(url: string, from: string): Sender {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async message => {
    await transport.sendMail({ ...message, from });
  };
}

/** Posts `{ "to": "+86…", "text": "…" }` with a bearer token; any 2xx answer means accepted. */
export function gatewaySender(url: string, token: string): Sender {
  return async ({ to, text }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ to, text }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
  };
}
