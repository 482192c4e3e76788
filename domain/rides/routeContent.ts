import { attempt } from 'es-toolkit/util/attempt';
import { filter, parse } from 'txml/txml';
import { z } from 'zod';
import { idSchema } from '../core/documents';
import { Refusal } from '../core/errors';
import { textField } from '../input/fields';
import { citySchema } from '../places/cities';
import { pointSchema } from '../places/geo';
import { decodeLine } from '../places/lines';
import { routeFields } from './route';

export const MAX_CHECKPOINTS = 20;

const pointsSchema = z.array(pointSchema).min(2);

const lineSchema = z.object({
  polyline: z
    .string()
    .max(20_000)
    .refine(text => pointsSchema.safeParse(decodeLine(text)).success),
  lengthKm: z.number().min(0),
});
export type RouteLine = z.infer<typeof lineSchema>;

/** What an editor types. */
export const routeContentSchema = z.object({
  name: textField(1, 40),
  nameEn: textField(0, 80),
  city: citySchema,
  description: textField(0, 1000),
  descriptionEn: textField(0, 2000),
  line: lineSchema,
  checkpoints: z
    .array(
      z.object({
        checkpointId: idSchema,
        name: textField(1, 40),
        nameEn: textField(0, 80),
        point: pointSchema,
      }),
    )
    .max(MAX_CHECKPOINTS),
});

/** The line of a GPX file's tracks or, if it has none, of its planned route. */
export function lineOfGpx(text: string): RouteLine {
  const [, nodes] = attempt(() => parse(text, { selfClosingTags: [] }));
  const [marks = []] = ['trkpt', 'rtept']
    .map(tag => filter(nodes ?? [], node => node.tagName === tag))
    .filter(found => found.length > 0);
  const points = pointsSchema.safeParse(
    marks.map(({ attributes }) => ({
      lat: parseFloat(attributes.lat ?? ''),
      lng: parseFloat(attributes.lon ?? ''),
    })),
  );
  if (!points.success) throw new Refusal('gpxUnreadable');
  return lineSchema.parse(routeFields(points.data));
}
