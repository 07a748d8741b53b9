import * as v from 'valibot';

import { LANGUAGES } from '../../locales/i18n';
import { createRecordSchema } from '../records';

export const LEVER_DIRECTIONS = ['direct', 'lever'];
export const OPERATOR_POSITIONS = ['head', 'facing'];
export const SENSITIVITY_RANGE = { minimum: 0.5, maximum: 2, step: 0.1 };

/** Each field falls back to its own default, so one invalid field leaves the others intact. */
function createSettingsSchema(deviceLanguage) {
  const { minimum, maximum } = SENSITIVITY_RANGE;
  return v.object({
    language: v.fallback(v.picklist(LANGUAGES), deviceLanguage === 'ja' ? 'ja' : 'en'),
    labelsDefault: v.fallback(v.boolean(), true),
    sensitivity: v.fallback(v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum)), 1),
    haptics: v.fallback(v.boolean(), true),
    disclaimerAccepted: v.fallback(v.boolean(), false),
    showMiniMap: v.fallback(v.boolean(), true),
    leverDirection: v.fallback(v.picklist(LEVER_DIRECTIONS), 'direct'),
    operatorPosition: v.fallback(v.picklist(OPERATOR_POSITIONS), 'head'),
    tutorialSeen: v.fallback(v.boolean(), false),
    acknowledgedUnreadableCount: v.fallback(v.number(), 0),
  });
}

export function createSettingsRecordSchema(deviceLanguage) {
  return createRecordSchema(createSettingsSchema(deviceLanguage));
}

export function createDefaultSettings(deviceLanguage) {
  return v.getFallbacks(createSettingsSchema(deviceLanguage));
}
