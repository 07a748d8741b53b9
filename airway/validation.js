import * as v from 'valibot';

import { LEVELS, REQUIRED_IDS, ZONES } from './anatomy';

const textSchema = v.pipe(v.string(), v.nonEmpty());
const coordinateSchema = v.pipe(v.number(), v.finite());
const sizeSchema = v.pipe(v.number(), v.finite(), v.gtValue(0));

const recordsSchema = v.array(
  v.object({
    id: textSchema,
    side: v.picklist(['R', 'L', 'C']),
    level: v.picklist(LEVELS),
    labelJa: textSchema,
    labelEn: textSchema,
    parentId: v.nullable(textSchema),
    direction: v.pipe(
      v.strictTuple([coordinateSchema, coordinateSchema, coordinateSchema]),
      v.check((direction) => Math.hypot(...direction) > 0, 'direction must not be the zero vector'),
    ),
    lengthCm: sizeSchema,
    diameterMm: sizeSchema,
    anaesthesiaZone: v.picklist(ZONES),
  }),
);

function assertReachesRoot(record, recordsById) {
  const seenIds = new Set();
  for (
    let current = record;
    current.parentId !== null;
    current = recordsById.get(current.parentId)
  ) {
    if (seenIds.has(current.id)) throw new Error(`Airway node ${current.id} is part of a cycle`);
    if (!recordsById.has(current.parentId)) {
      throw new Error(`Airway node ${current.id} has unknown parentId ${current.parentId}`);
    }
    seenIds.add(current.id);
  }
}

/** Returns `input` as AirwayNode records, or throws if they are not one complete tree. */
export function parseAirwayRecords(input) {
  const records = v.parse(recordsSchema, input);
  const recordsById = new Map();
  for (const record of records) {
    if (recordsById.has(record.id)) throw new Error(`Airway node id ${record.id} is not unique`);
    recordsById.set(record.id, record);
  }
  const missingIds = REQUIRED_IDS.filter((id) => !recordsById.has(id));
  if (missingIds.length > 0) throw new Error(`Airway model lacks nodes ${missingIds.join(', ')}`);
  const rootCount = records.filter((record) => record.parentId === null).length;
  if (rootCount !== 1) throw new Error(`Airway model has ${rootCount} roots, expected 1`);
  records.forEach((record) => assertReachesRoot(record, recordsById));
  return records;
}
