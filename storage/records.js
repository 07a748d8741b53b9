import * as v from 'valibot';

import { createKey } from './keys';

const SCHEMA_VERSION = 1;
// AsyncStorage removes duplicate keys from a multiGet in quadratic time.
const READ_BATCH_SIZE = 100;

/** Returns the schema of the stored text of a record whose payload matches `dataSchema`. */
export function createRecordSchema(dataSchema) {
  return v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ schemaVersion: v.literal(SCHEMA_VERSION), data: dataSchema }),
  );
}

export function encodeRecord(data) {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/** Returns the payload of `text`, or null if it is missing, invalid or of another version. */
export function decodeRecord(schema, text) {
  const { success, output } = v.safeParse(schema, text, { abortEarly: true });
  return success ? output.data : null;
}

/** Resolves to the payload under `key`, or null if it cannot be read or decoded. */
export async function readRecord(keyValueStore, key, schema) {
  const text = await keyValueStore.getItem(key).catch(() => null);
  return decodeRecord(schema, text);
}

/** Resolves to a Map from id to payload that omits the records that cannot be read or decoded. */
export async function readRecords(keyValueStore, kind, ids, schema) {
  const dataById = new Map();
  for (let startIndex = 0; startIndex < ids.length; startIndex += READ_BATCH_SIZE) {
    const batchIds = ids.slice(startIndex, startIndex + READ_BATCH_SIZE);
    const batchKeys = batchIds.map((id) => createKey(kind, id));
    const textByKey = new Map(await keyValueStore.multiGet(batchKeys).catch(() => []));
    batchIds.forEach((id, index) => {
      const data = decodeRecord(schema, textByKey.get(batchKeys[index]));
      if (data) dataById.set(id, data);
    });
  }
  return dataById;
}
