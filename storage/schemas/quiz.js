import * as v from 'valibot';

import { createRecordSchema } from '../records';

const COUNT = v.pipe(v.number(), v.integer(), v.minValue(0));

export const QUIZ_RECORD_SCHEMA = createRecordSchema(
  v.record(v.string(), v.object({ correctCount: COUNT, missCount: COUNT, streak: COUNT })),
);
