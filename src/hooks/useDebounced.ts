import { useEffect, useState } from 'react';

const PAUSE_MS = 400;

/** What was typed, once the typing has paused. */
export function useDebounced(typed: string): string {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}
