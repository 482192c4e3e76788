import type { HandedIn } from '../../functions/src/assemble';
import type { Sender } from '../../functions/src/core/server';
import { previewOrigin, type Ports } from '../addresses';
import type { ControlState } from '../control';

export interface StandIns {
  handedIn: HandedIn;
  outbox: ControlState['outbox'];
  /** It runs `aheadMs` ahead of real time, unless it is stopped at a moment. */
  clock: { aheadMs: number; stoppedAt: number | null };
}

export function createStandIns(ports: Ports): StandIns {
  const outbox: StandIns['outbox'] = [];
  const clock: StandIns['clock'] = { aheadMs: 0, stoppedAt: null };
  const post: Sender = message => Promise.resolve(void outbox.push(message));
  return {
    outbox,
    clock,
    handedIn: {
      now: () => clock.stoppedAt ?? Date.now() + clock.aheadMs,
      senders: { email: post, phone: post },
      settings: {
        secret: 'a key for the emulators only',
        linkOrigin: previewOrigin(ports),
        appleAppId: 'DEMOTEAM00.app.hairpin',
        androidPackage: 'app.hairpin',
        androidFingerprints: [],
      },
    },
  };
}
