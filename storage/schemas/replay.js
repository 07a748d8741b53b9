import * as v from 'valibot';

import { createRecordSchema } from '../records';
import { NODE_ID } from './fields';

const KEYFRAME_CHARACTER_COUNT = 16;

export const TRACK_FIELDS = {
  nodeIds: v.array(NODE_ID),
  keyframes: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.regex(/^[A-Za-z0-9+/]*$/),
    v.check((text) => text.length % KEYFRAME_CHARACTER_COUNT === 0),
  ),
};

export const REPLAY_RECORD_SCHEMA = createRecordSchema(v.looseObject(TRACK_FIELDS));
