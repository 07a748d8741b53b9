import * as v from 'valibot';

import { createRecordSchema } from '../records';
import { COUNT, NODE_ID } from './fields';

export const QUIZ_RECORD_SCHEMA = createRecordSchema(
  v.record(NODE_ID, v.object({ correctCount: COUNT, missCount: COUNT, streak: COUNT })),
);
