import { setLocation } from '../../../dev/browser/riding';
import { shifted } from '../../../dev/seed/rides/tracks';
import { merchantMakers } from '../../support/merchants';
import { backEnd } from './journey';

export const made = merchantMakers(backEnd);

export const TYPED_CONTACT = { 'Your name': 'Lin', 'Mobile number': '＋86 139-0013-9000' };
export const TYPED_QUOTE = {
  Bike: '2万6',
  'Purchase tax': '2,301',
  Plate: '500元',
  Insurance: '400',
};

/** Signs a new rider in, standing at a merchant's door. */
export async function arriveAt(phone, merchant, path) {
  const rider = await backEnd.newRider();
  await phone.signIn(rider);
  await setLocation(phone.page, { position: shifted(merchant.form.place, 295, 0) });
  await phone.open(path);
  return rider;
}

export async function chooseCity(phone, chip, city) {
  await phone.tap(chip);
  await phone.find('dialog').getByRole('textbox').fill(city);
  await phone.choose(new RegExp(`^${city}`), 'radio');
}

/** A directory's row, and not its pin. */
export const rowOf = ({ name }) => new RegExp(`${name}.*Sample Road`);
