import type { Passkey } from '../../../domain/accounts/passkeys';
import { usePlatform } from '../../context/platform';
import { addPasskey, dropPasskey, readPasskeys } from '../../services/accounts/security';
import { useAction, type Action } from '../data/useAction';
import { useLoad, type Loadable } from '../data/useLoad';
import { useOwner } from './useSession';

export function usePasskeys(): { list: Loadable<Passkey[]>; add: Action; remove: Action<string> } {
  const uid = useOwner();
  const { passkeys } = usePlatform();
  const key = ['passkeys'];
  return {
    list: useLoad({ key, load: () => readPasskeys(uid) }),
    add: useAction({ run: () => addPasskey(passkeys), refresh: [key] }),
    remove: useAction({ run: dropPasskey, refresh: [key] }),
  };
}
