import { noop } from 'es-toolkit/function';
import { useEffect, useState, type ReactNode } from 'react';
import { DAY, HOUR, SECOND } from '../../../domain/core/time';
import { queryClient } from '../../../src/stores/queries';
import { control, type ControlOrder, type ControlState } from '../../control';
import { ports } from '../ports';

const JUMPS = { '+1 hour': HOUR, '+1 day': DAY, '+7 days': 7 * DAY };

export function ServerControls(): ReactNode {
  const [state, setState] = useState<ControlState>();
  const [busy, setBusy] = useState(false);

  useEffect(() => {
    const timer = setInterval(() => void control(ports).then(setState, noop), SECOND);
    return () => clearInterval(timer);
  }, []);

  const run = (order: ControlOrder): void => {
    setBusy(true);
    void control(ports, { ...order, jobs: ['minute', 'hour'] })
      .then(() => queryClient.invalidateQueries())
      .finally(() => setBusy(false));
  };

  return (
    <>
      <h2>Server clock and jobs</h2>
      <button disabled={busy} onClick={() => run({})}>
        Run the jobs now
      </button>
      {Object.entries(JUMPS).map(([label, advanceMs]) => (
        <button key={label} disabled={busy} onClick={() => run({ advanceMs })}>
          {label}
        </button>
      ))}
      <p>
        {state &&
          `${new Date(state.now).toLocaleString('en-GB', { timeZone: 'Asia/Shanghai' })} in Shanghai`}
      </p>
      <h2>Outbox</h2>
      {!state?.outbox.length && <p>Mail and SMS, sign-in codes included, show here.</p>}
      {state?.outbox
        .slice(-5)
        .reverse()
        .map(({ to, text }, index) => (
          <p key={index}>
            <b>{to}</b> {text}
          </p>
        ))}
    </>
  );
}
