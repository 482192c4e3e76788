import { arrayRemove, arrayUnion, serverTimestamp } from 'firebase/firestore';
import {
  bikeSchema,
  favouritesSchema,
  type Bike,
  type BikeContent,
  type FavouriteKind,
  type Favourites,
} from '../../../domain/accounts/belongings';
import { readDoc, readIfPresent, readPage, type Cursor, type Page } from '../firebase/read';
import { changeFields, removeDoc, saveDoc } from '../firebase/write';

export function readBikes(uid: string, after: Cursor | null): Promise<Page<Bike>> {
  return readPage(
    {
      from: 'bikes',
      schema: bikeSchema,
      where: [['userId', '==', uid]],
      orderBy: [['createdAt', 'desc']],
    },
    after,
  );
}

export function readBike(id: string): Promise<Bike> {
  return readDoc(`bikes/${id}`, bikeSchema);
}

export function saveBike(id: string, userId: string, content: BikeContent): Promise<void> {
  return saveDoc(`bikes/${id}`, content, { userId, createdAt: serverTimestamp() });
}

export function removeBike(id: string): Promise<void> {
  return removeDoc(`bikes/${id}`);
}

export async function readFavourites(uid: string): Promise<Favourites> {
  return (await readIfPresent(`favourites/${uid}`, favouritesSchema)) ?? favouritesSchema.parse({});
}

export function setFavourite(
  uid: string,
  kind: FavouriteKind,
  id: string,
  wanted: boolean,
): Promise<void> {
  return changeFields(`favourites/${uid}`, { [kind]: wanted ? arrayUnion(id) : arrayRemove(id) });
}
