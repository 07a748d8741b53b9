import { RECORD_KINDS } from './keys';
import { QUIZ_RECORD_SCHEMA } from './schemas/quiz';
import { createSettingsRecordSchema } from './schemas/settings';
import { createSessionRepository } from './sessionRepository';
import { createSingletonRepository } from './singletonRepository';
import { createWriteQueue } from './writeQueue';

const KEY_LIST_NAME = '*';

/**
 * Creates the repositories, which share one write queue. `onUnreadable(key)` reports a skipped
 * record, and `onFailureChange(hasFailure)` whether any write is waiting for a retry.
 */
export function createStorage(dependencies, { onUnreadable, onFailureChange }) {
  const { keyValueStore, clock, deviceLanguage } = dependencies;
  const writeQueue = createWriteQueue({ clock, onFailureChange });
  const context = { keyValueStore, clock, writeQueue, reportUnreadable: onUnreadable };
  const settingsRecordSchema = createSettingsRecordSchema(deviceLanguage);

  return {
    settings: createSingletonRepository(context, RECORD_KINDS.settings, settingsRecordSchema),
    quiz: createSingletonRepository(context, RECORD_KINDS.quiz, QUIZ_RECORD_SCHEMA),
    sessions: createSessionRepository(context),

    listKeys: () =>
      keyValueStore.getAllKeys().catch(() => {
        onUnreadable(KEY_LIST_NAME);
        return [];
      }),
  };
}
