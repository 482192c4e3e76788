import { portsAt, type Ports } from '../addresses';

/** Keeps the tools off the network and out of interactive modes. */
export const QUIET_TOOLS = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
  BROWSER: 'none',
};

const offset = (): number => Number(process.env.HAIRPIN_PORT_OFFSET ?? 0);

export function currentPorts(): Ports {
  return portsAt(offset());
}

/** Moves this process, and all that it starts, to other ports, so it can run beside `npm run dev`. */
export function movePorts(by: number): void {
  process.env.HAIRPIN_PORT_OFFSET = String(offset() + by);
}
