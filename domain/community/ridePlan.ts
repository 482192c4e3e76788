import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import { opened } from '../core/stateTable';
import { addDays, DAY, dayOf, startOfDay } from '../core/time';
import { amountField, because, reject, textField } from '../input/fields';
import { citySchema } from '../places/cities';
import { pointSchema } from '../places/geo';
import { GROUP_RIDE_TABLE, seated, type GroupRide } from './groupRide';

const DAYS_AHEAD = 180;

/** What an organiser fills in. Its day and time are on Shanghai's clock. */
export const ridePlanSchema = z.object({
  title: textField(2, 40),
  city: citySchema,
  day: z.iso.date(),
  time: z.iso.time({ precision: -1 }),
  routeId: z
    .string()
    .transform(id => id || null)
    .nullable()
    .pipe(idSchema.nullable()),
  meet: pointSchema.nullable().transform((point, context) => point ?? reject(context, 'required')),
  meetName: textField(2, 60),
  maxRiders: z
    .union([z.string().overwrite(text => text.replace(/(个?人|位|riders?)\s*$/i, '')), z.number()])
    .pipe(amountField(2, 100)),
  notes: textField(0, 1000),
});
export type RidePlan = z.output<typeof ridePlanSchema>;

export function planWindow(now: number): { first: string; last: string } {
  return { first: dayOf(now), last: addDays(dayOf(now), DAYS_AHEAD) };
}

function startOf({ day, time }: Pick<RidePlan, 'day' | 'time'>): number {
  return startOfDay(day) + Date.parse(`1970-01-01T${time}:00Z`);
}

export function dayAndTime(ms: number): Pick<RidePlan, 'day' | 'time'> {
  const day = dayOf(ms);
  return { day, time: new Date(ms - startOfDay(day)).toISOString().slice(11, 16) };
}

/** The plan's rules together with those that depend on the time. */
export function datedPlanSchema(now: number): typeof ridePlanSchema {
  return ridePlanSchema
    .refine(plan => startOf(plan) > now, because('startPassed', {}, 'time'))
    .refine(
      plan => plan.day <= planWindow(now).last,
      because('startTooFar', { days: DAYS_AHEAD }, 'day'),
    );
}

export type PlanFields = Omit<RidePlan, 'day' | 'time' | 'meet'> &
  Pick<GroupRide, 'startAt' | 'meetLat' | 'meetLng'>;

export function planFields({ day, time, meet, ...rest }: RidePlan): PlanFields {
  return { ...rest, startAt: startOf({ day, time }), meetLat: meet.lat, meetLng: meet.lng };
}

export function planOf(ride: GroupRide): RidePlan {
  const { title, city, routeId, meetName, maxRiders, notes } = ride;
  const meet = { lat: ride.meetLat, lng: ride.meetLng };
  return { title, city, routeId, meet, meetName, maxRiders, notes, ...dayAndTime(ride.startAt) };
}

export function plannedRide(
  fields: PlanFields & Pick<GroupRide, 'id' | 'circleId'> & { organiserId: string },
  at: number,
): GroupRide {
  return opened(
    GROUP_RIDE_TABLE,
    { action: 'plan', by: 'organiser', at },
    { ...fields, ...seated([fields.organiserId], fields.maxRiders), barred: [] },
  );
}

/** Plans a ride, or changes one and tells its riders. `circleId` counts only for a new one. */
export const saveRidePlan = contract({
  name: 'community.saveRide',
  access: 'verified',
  input: ridePlanSchema.extend({ id: idSchema.max(64), circleId: idSchema.nullable() }),
  result: z.void(),
  limit: { max: 20, perMs: DAY },
});
