/** The groups of notifications that a rider can switch off. */
export const NOTICE_KINDS = [
  'account',
  'trades',
  'gear',
  'bookings',
  'watching',
  'messages',
  'comments',
  'groupRides',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

type Wording = [title: string, body: string];

/** The wording lives here because the app shows it and the server mails it. */
export interface NoticeTemplate {
  kind: NoticeKind;
  /** Also goes by mail or SMS, since nothing pushes to a closed app. */
  urgent?: boolean;
  zh: Wording;
  en: Wording;
}
