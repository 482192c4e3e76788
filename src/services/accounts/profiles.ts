import {
  preferencesSchema,
  profileSchema,
  type Preferences,
  type Profile,
} from '../../../domain/accounts/profile';
import { docFeed, type Feed } from '../firebase/listen';
import { readByIds, readDoc } from '../firebase/read';
import { changeFields } from '../firebase/write';

export type ProfileContent = Pick<Profile, 'displayName' | 'city' | 'avatarUrl'>;

export function readProfile(uid: string): Promise<Profile> {
  return readDoc(`users/${uid}`, profileSchema);
}

/** Emits null once the account is deleted. */
export function createProfileFeed(uid: string): Feed<Profile | null> {
  return docFeed(`users/${uid}`, profileSchema);
}

export function saveProfile(uid: string, content: ProfileContent): Promise<void> {
  return changeFields(`users/${uid}`, content);
}

/** The author is null once their account is deleted. */
export type Authored<Item> = Item & { author: Profile | null };

export async function withAuthors<Item extends { userId: string }>(
  items: readonly Item[],
): Promise<Authored<Item>[]> {
  const authors = await readByIds(
    { from: 'users', schema: profileSchema },
    items.map(item => item.userId),
  );
  return items.map(item => ({ ...item, author: authors.get(item.userId) ?? null }));
}

export function readPreferences(uid: string): Promise<Preferences> {
  return readDoc(`preferences/${uid}`, preferencesSchema);
}

export function savePreferences(uid: string, change: Partial<Preferences>): Promise<void> {
  return changeFields(`preferences/${uid}`, change);
}
