import { createStore, type StoreApi } from 'zustand/vanilla';
import { Refusal } from '../../../domain/core/errors';
import { inOrder, isUsable, type Fix } from '../../../domain/rides/fixes';
import { measureRide, odometerAfter, type RideMeasure } from '../../../domain/rides/measure';
import {
  afterBreak,
  covers,
  isRunning,
  pausedAt,
  resumedAt,
  segmentsOf,
} from '../../../domain/rides/recording';
import { MIN_RIDE_KM, summarise } from '../../../domain/rides/track';
import type { Shelf } from '../../services/device/storage';
import {
  openFixes,
  readLogbook,
  removeFixes,
  writeLogbook,
  type AppendFixes,
  type Logbook,
  type Recording,
  type UnsentRide,
} from '../../services/rides/logbook';
import type { FixReceiver } from '../../types/places';
import { createSerialQueue } from '../../../domain/core/serialQueue';

export interface RecorderState extends Logbook {
  /** Whose logbook is open. */
  owner: string | null;
  live: RideMeasure;
  /** When a usable fix last came. */
  heardAt: number;
  storageFailed: boolean;
}

export interface Recorder {
  store: StoreApi<RecorderState>;
  receive: FixReceiver;
  /** Opens a rider's logbook. Another rider's ride is paused, and waits for them. */
  openFor(uid: string): Promise<void>;
  /** Resumes the current ride or, if there is none, starts one with this id. */
  record(newId: string): Promise<void>;
  pause(): Promise<void>;
  save(): Promise<void>;
  /** Null if the phone does not hold the ride. */
  read(uid: string, rideId: string): Promise<Fix[][] | null>;
  mark(uid: string, rideId: string, state: Pick<UnsentRide, 'offered' | 'refusal'>): Promise<void>;
  forget(uid: string, rideId: string): Promise<void>;
}

export interface RecorderNeeds {
  deviceRows: Shelf;
  rowsOf: (uid: string) => Shelf;
  now: () => number;
}

/** Every step runs in turn, and is on the phone's storage before the store shows it. */
export function createRecorder({ deviceRows, rowsOf, now }: RecorderNeeds): Recorder {
  const enqueue = createSerialQueue();
  let odometer = odometerAfter([]);
  let append: AppendFixes | undefined;
  const store = createStore<RecorderState>(() => ({
    owner: null,
    current: null,
    unsent: [],
    live: odometer.read(),
    heardAt: 0,
    storageFailed: false,
  }));

  async function change(uid: string, edit: (logbook: Logbook) => Partial<Logbook>): Promise<void> {
    const kept = await readLogbook(rowsOf(uid));
    const logbook = { ...kept, ...edit(kept) };
    await writeLogbook(rowsOf(uid), logbook);
    if (uid === store.getState().owner) store.setState({ ...logbook, live: odometer.read() });
  }

  /** Picks a ride up where storage left it. */
  async function pickUp(uid: string, { id, spans: kept }: Recording): Promise<void> {
    const opened = await openFixes(rowsOf(uid), id);
    const present = now();
    const heardAt = opened.fixes.reduce(
      (latest, { t }) => (t > latest && t <= present ? t : latest),
      0,
    );
    const spans = afterBreak(kept, heardAt, present);
    if (spans !== kept) await change(uid, () => ({ current: { id, spans } }));
    append = opened.append;
    odometer = odometerAfter(segmentsOf(spans, opened.fixes));
    if (!isRunning(spans)) odometer.cut();
    store.setState({ heardAt, storageFailed: false });
  }

  async function open(uid: string): Promise<void> {
    const { current } = await readLogbook(rowsOf(uid));
    if (current) await pickUp(uid, current);
    store.setState({ ...(await readLogbook(rowsOf(uid))), owner: uid, live: odometer.read() });
  }

  /** The background task starts with no session, so the recorder itself remembers whose it was. */
  async function restored(): Promise<RecorderState> {
    const uid = store.getState().owner === null && (await deviceRows.getItem('recorderOwner'));
    if (uid) await open(uid);
    return store.getState();
  }

  async function pause(): Promise<void> {
    const { owner, current } = await restored();
    if (!owner || !current || !isRunning(current.spans)) return;
    odometer.cut();
    await change(owner, () => ({ current: { ...current, spans: pausedAt(current.spans, now()) } }));
  }

  async function segmentsFor(uid: string, { id, spans }: Recording): Promise<Fix[][]> {
    const { current, storageFailed } = store.getState();
    if (storageFailed && id === current?.id) await append?.([]);
    return segmentsOf(spans, (await openFixes(rowsOf(uid), id)).fixes);
  }

  async function keep({ spans }: Recording, batch: readonly Fix[]): Promise<void> {
    const fixes = batch.filter(fix => isUsable(fix) && spans.some(span => covers(span, fix)));
    if (!append || fixes.length === 0) return;
    const storageFailed = await append(fixes).then(
      () => false,
      () => true,
    );
    const running = spans.find(span => span.to === null);
    for (const fix of inOrder(fixes)) if (running && covers(running, fix)) odometer.add(fix);
    store.setState({ live: odometer.read(), heardAt: now(), storageFailed });
  }

  return {
    store,
    pause: () => enqueue(pause),
    receive: batch =>
      enqueue(async () => {
        const { current } = await restored();
        if (current) await keep(current, batch);
        return !!current && isRunning(current.spans);
      }),
    openFor: uid =>
      enqueue(async () => {
        if ((await restored()).owner === uid) return;
        await pause();
        await deviceRows.setItem('recorderOwner', uid);
        await open(uid);
      }),
    record: newId =>
      enqueue(async () => {
        const { owner, current } = await restored();
        if (!owner) throw new Refusal('signInNeeded');
        const ride = { id: current?.id ?? newId, spans: resumedAt(current?.spans ?? [], now()) };
        if (!current) await pickUp(owner, ride);
        await change(owner, () => ({ current: ride }));
      }),
    save: () =>
      enqueue(async () => {
        await pause();
        const { owner, current } = store.getState();
        if (!owner || !current) return;
        const summary = summarise(measureRide(await segmentsFor(owner, current)));
        if (summary.distanceKm < MIN_RIDE_KM) throw new Refusal('rideTooShort');
        const saved = { ...current, ...summary, offered: false, refusal: null };
        await change(owner, ({ unsent }) => ({ current: null, unsent: [...unsent, saved] }));
      }),
    read: (uid, rideId) =>
      enqueue(async () => {
        const { current, unsent } = await readLogbook(rowsOf(uid));
        const ride = [current, ...unsent].find(held => held?.id === rideId);
        return ride ? segmentsFor(uid, ride) : null;
      }),
    mark: (uid, rideId, state) =>
      enqueue(() =>
        change(uid, ({ unsent }) => ({
          unsent: unsent.map(ride => (ride.id === rideId ? { ...ride, ...state } : ride)),
        })),
      ),
    forget: (uid, rideId) =>
      enqueue(async () => {
        await change(uid, ({ current, unsent }) => ({
          current: current?.id === rideId ? null : current,
          unsent: unsent.filter(ride => ride.id !== rideId),
        }));
        await removeFixes(rowsOf(uid), rideId);
      }),
  };
}
