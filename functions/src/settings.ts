import { defineJsonSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';
import { gatewaySender, smtpSender } from './core/senders';
import type { Server } from './core/server';

export const region = defineString('HAIRPIN_REGION', { default: 'asia-east2' });
export const secrets = defineJsonSecret('HAIRPIN_SECRETS');

const linkOrigin = defineString('HAIRPIN_LINK_ORIGIN');
const appleAppId = defineString('HAIRPIN_APPLE_APP_ID', { default: '' });
const androidPackage = defineString('HAIRPIN_ANDROID_PACKAGE', { default: 'app.hairpin' });
const androidFingerprints = defineString('HAIRPIN_ANDROID_FINGERPRINTS', { default: '' });

const secretsSchema = z.strictObject({
  hashKey: z.string().min(32),
  mail: z.object({ url: z.url({ protocol: /^smtps?$/ }), from: z.string() }).optional(),
  sms: z.object({ url: z.url({ protocol: /^https$/ }), token: z.string() }).optional(),
});

export function readSettings(): Pick<Server, 'settings' | 'senders'> {
  const { hashKey, mail, sms } = secretsSchema.parse(secrets.value());
  return {
    settings: {
      secret: hashKey,
      linkOrigin: new URL(linkOrigin.value()).origin,
      appleAppId: appleAppId.value(),
      androidPackage: androidPackage.value(),
      androidFingerprints: androidFingerprints.value().match(/[\dA-F:]+/gi) ?? [],
    },
    senders: {
      email: mail && smtpSender(mail.url, mail.from),
      phone: sms && gatewaySender(sms.url, sms.token),
    },
  };
}
