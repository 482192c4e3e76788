import { useSyncExternalStore, type ReactNode } from 'react';
import { DEMO_LOGINS, DEMO_PASSWORD, demoEmail } from '../../logins';
import { inAirplaneMode, setAirplaneMode } from '../airplaneMode';
import { devHandle } from '../handle';
import { LocationControls } from './LocationControls';
import { ServerControls } from './ServerControls';

const wide = matchMedia('(min-width: 860px)');

function onWidthChange(listener: () => void): () => void {
  wide.addEventListener('change', listener);
  return () => wide.removeEventListener('change', listener);
}

export function Panel(): ReactNode {
  if (!useSyncExternalStore(onWidthChange, () => wide.matches)) return null;
  return (
    <>
      <h1>Hairpin dev panel</h1>
      <p>The real app and functions, on the Firebase emulators, with sample data.</p>
      <h2>Sign in as</h2>
      {DEMO_LOGINS.map(({ uid, label }) => (
        <button
          key={uid}
          title={`${demoEmail(uid)} / ${DEMO_PASSWORD}`}
          onClick={() => void devHandle.signIn(uid)}
        >
          {label}
        </button>
      ))}
      <h2>Phone</h2>
      <label>
        <input
          type="checkbox"
          defaultChecked={inAirplaneMode()}
          onChange={event => setAirplaneMode(event.target.checked)}
        />
        Airplane mode
      </label>
      <LocationControls />
      <ServerControls />
    </>
  );
}
