import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from '../../context/platform';
import type { LocationAccess, Locator } from '../../types/places';

/** Null until it is known. It is read again when the rider comes back, perhaps from the settings. */
export function useLocationAccess(): { access: LocationAccess | null; ask: Locator['ask'] } {
  const { location } = usePlatform();
  const [access, setAccess] = useState<LocationAccess | null>(null);

  useEffect(() => {
    const check = (): void => void location.access().then(setAccess, () => setAccess('off'));
    check();
    return focusManager.subscribe(check);
  }, [location]);

  const ask = useCallback<Locator['ask']>(
    async scope => {
      const answer = await location.ask(scope).catch(() => 'denied' as const);
      setAccess(answer);
      return answer;
    },
    [location],
  );
  return { access, ask };
}
