export const DEMO_PASSWORD = 'hairpin-demo';

export interface DemoLogin {
  uid: string;
  /** What the dev panel calls it. */
  label: string;
}

export const DEMO_LOGINS: DemoLogin[] = [
  { uid: 'rider', label: 'Rider' },
  { uid: 'seller', label: 'Second rider' },
  { uid: 'staff', label: 'Staff' },
  { uid: 'merchant', label: 'Dealer' },
  { uid: 'repair', label: 'Repair shop' },
  { uid: 'rental', label: 'Rental firm' },
  { uid: 'school', label: 'School' },
];

export function demoEmail(uid: string): string {
  return `${uid}@hairpin.test`;
}
