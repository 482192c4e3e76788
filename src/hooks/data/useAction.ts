import { useMutation, type QueryKey } from '@tanstack/react-query';
import { useRef } from 'react';
import { checkOnline } from '../../stores/connection';
import { showToast } from '../../stores/overlays';
import { reloadQueries } from '../../stores/queries';
import { errorText } from '../../utils/errorText';

export interface ActionOptions<Input, Result> {
  run: (input: Input) => Promise<Result>;
  /** The beginnings of the keys whose data it changes. */
  refresh?: readonly QueryKey[];
  /** Called only if the screen is still open. */
  onDone?: (result: Result) => void;
  /** The caller shows `error` itself, in place of the toast. */
  quiet?: boolean;
  worksOffline?: boolean;
}

export interface Action<Input = void> {
  start: (input: Input) => void;
  pending: boolean;
  error: Error | null;
}

/** Something that the rider does. A second tap while it runs is ignored, and a failure is shown. */
export function useAction<Input = void, Result = void>({
  run,
  refresh = [],
  onDone,
  quiet,
  worksOffline,
}: ActionOptions<Input, Result>): Action<Input> {
  const running = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (input: Input) => {
      if (!worksOffline) checkOnline();
      return run(input);
    },
    onError: failure => {
      if (!quiet) showToast(errorText(failure), 'bad');
    },
    // A refusal often means that the screen is out of date, and a lost answer may hide a success.
    onSettled: () => {
      running.current = false;
      refresh.forEach(queryKey => void reloadQueries(queryKey));
    },
  });

  return {
    pending: isPending,
    error,
    start(input) {
      if (running.current) return;
      running.current = true;
      mutate(input, { onSuccess: result => onDone?.(result) });
    },
  };
}
