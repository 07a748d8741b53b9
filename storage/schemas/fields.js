import * as v from 'valibot';

import { hasNode, ZONES } from '../../airway/tree';
import { DIFFICULTIES } from '../../simulation/caseSpec';

export const NUMBER = v.number();
export const BOOLEAN = v.boolean();
export const COUNT = v.pipe(v.number(), v.integer(), v.minValue(0));
export const DURATION_MS = v.pipe(v.number(), v.minValue(0));
export const TIMESTAMP = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
export const NODE_ID = v.pipe(v.string(), v.check(hasNode));
export const ZONE = v.picklist(ZONES);
export const DIFFICULTY = v.picklist(DIFFICULTIES);
