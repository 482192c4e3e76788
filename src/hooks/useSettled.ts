import { useEffect, useState } from 'react';

const PAUSE_MS = 350;

/** A value once it has stopped changing, so that typing asks the server once. Until then it is `initial`. */
export function useSettled<Value>(value: Value, initial: Value = value): Value {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
