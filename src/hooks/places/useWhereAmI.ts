import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { SECOND } from '../../../domain/core/time';
import type { Point } from '../../../domain/places/geo';
import { usePlatform } from '../../context/platform';
import type { LocationAccess } from '../../types/places';
import { useLocationAccess } from './useLocationAccess';

const PATIENCE = 15 * SECOND;

/** While the phone is still looking, there is neither a position nor a problem. */
export interface Whereabouts {
  position: Point | null;
  problem: Exclude<LocationAccess, 'foreground' | 'always'> | 'noSignal' | null;
  /** Does what the problem needs: asks, looks again, or opens the settings. */
  mend: () => void;
}

export interface WhereOptions {
  /** Shows the system's question at once. Otherwise it waits for `mend`. */
  ask?: boolean;
  /** Keeps up with the rider. Otherwise the first position stays, so it can key a query. */
  follow?: boolean;
}

/** Where the rider is. It needs only foreground permission, and `LocationNote` shows its problem. */
export function useWhereAmI({
  ask: askAtOnce = false,
  follow = false,
}: WhereOptions = {}): Whereabouts {
  const { location, openSettings } = usePlatform();
  const { access, ask } = useLocationAccess();
  const [position, setPosition] = useState<Point | null>(null);
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number>();
  const allowed = access === 'foreground' || access === 'always';

  useEffect(() => {
    if (askAtOnce && access === 'unasked') void ask('foreground');
  }, [askAtOnce, access, ask]);

  const looking = useIsFocused() && allowed && (follow || !position);
  useEffect(() => {
    if (!looking) return;
    const fail = (): void => setFailedAttempt(attempt);
    const timer = setTimeout(fail, PATIENCE);
    const stop = location.watch(setPosition, fail);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [location, looking, attempt]);

  if (!allowed)
    return {
      position: null,
      problem: access,
      mend: () => void (access === 'unasked' ? ask('foreground') : openSettings()),
    };
  return {
    position,
    problem: !position && failedAttempt === attempt ? 'noSignal' : null,
    mend: () => setAttempt(attempt + 1),
  };
}
