import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { pointSchema, type Point } from '../../../domain/places/geo';
import { showToast } from '../../../src/stores/overlays';
import type { LocationAccess } from '../../../src/types/places';
import { DEMO_ROUTES } from '../../seed/rides/routes';
import { receiver, setReceiver } from '../location';

const ACCESS: Record<LocationAccess, string> = {
  always: 'Allowed always',
  foreground: 'Only while in use',
  approximate: 'Approximate',
  denied: 'Denied',
  unasked: 'Not yet asked',
  off: 'Switched off',
};
const LANDMARKS = DEMO_ROUTES.flatMap(route => route.landmarks);

function standAt(place: Partial<Point> | undefined): void {
  const position = pointSchema.safeParse(place).data;
  if (position) setReceiver({ position, replay: null });
  else showToast('Write a position like 39.93, 116.36', 'bad');
}

function askBrowser(): void {
  navigator.geolocation.getCurrentPosition(
    ({ coords }) => standAt({ lat: coords.latitude, lng: coords.longitude }),
    error => showToast(error.message, 'bad'),
  );
}

export function LocationControls(): ReactNode {
  const { access, signal, position, replay } = useStore(receiver);
  const written = `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`;
  return (
    <>
      <h2>Location</h2>
      <select
        aria-label="Location permission"
        value={access}
        onChange={({ target }) => setReceiver({ access: target.value as LocationAccess })}
      >
        {Object.entries(ACCESS).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <label>
        <input
          type="checkbox"
          checked={signal}
          onChange={({ target }) => setReceiver({ signal: target.checked })}
        />
        GPS signal
      </label>
      <input
        key={written}
        aria-label="Position"
        defaultValue={written}
        onKeyDown={({ key, currentTarget }) => {
          const [lat, lng] = currentTarget.value.split(',').map(parseFloat);
          if (key === 'Enter') standAt({ lat, lng });
        }}
      />
      <button onClick={askBrowser}>Where I am</button>
      <select
        aria-label="Stand at a landmark"
        value=""
        onChange={({ target }) => standAt(LANDMARKS.find(({ id }) => id === target.value))}
      >
        <option value="">Stand at a landmark…</option>
        {LANDMARKS.map(({ id, nameEn }) => (
          <option key={id} value={id}>
            {nameEn}
          </option>
        ))}
      </select>
      <select
        aria-label="Replay a ride"
        value={replay?.routeId ?? ''}
        onChange={({ target }) =>
          setReceiver({
            replay: target.value ? { routeId: target.value, startAt: Date.now() } : null,
          })
        }
      >
        <option value="">{replay ? 'Stop the replay' : 'Replay a ride…'}</option>
        {DEMO_ROUTES.map(({ id, nameEn }) => (
          <option key={id} value={id}>
            {nameEn}
          </option>
        ))}
      </select>
    </>
  );
}
