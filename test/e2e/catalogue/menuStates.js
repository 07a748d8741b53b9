import { createKey, RECORD_KINDS } from '../../../storage/keys';
import { createTestSession } from '../../support/learner';
import { corruptAirwayModel, disableWebGl, fillStorage } from './browserConditions';
import { createAutosaveEntries, createPracticeEntries } from './records';

const ABOUT_TOPICS = {
  privacy: 'privacy',
  limits: 'limits',
  credits: 'credits',
  licence: 'fontLicence',
};

const createUnreadableEntries = () => ({ [createKey(RECORD_KINDS.run, 'unreadable')]: '{' });

function openSettingsItem(textKey) {
  return async (user) => {
    await user.tap('settings-tile');
    await user.tapText(textKey);
  };
}

export const MENU_STATES = [
  { name: 'title', testID: 'title-screen', createEntries: createPracticeEntries },
  { name: 'disclaimer', testID: 'disclaimer-dialog', settings: { disclaimerAccepted: false } },
  {
    name: 'resume-prompt',
    testID: 'resume-prompt',
    createEntries: () => createAutosaveEntries(createTestSession()),
  },
  { name: 'case-setup', testID: 'begin-button', open: (user) => user.tap('start-case-button') },
  { name: 'settings', testID: 'settings-screen', open: (user) => user.tap('settings-tile') },
  ...Object.entries(ABOUT_TOPICS).map(([name, topic]) => ({
    name: `settings-${name}`,
    testID: 'sheet-close-button',
    open: openSettingsItem(`settings.about.${topic}.title`),
  })),
  {
    name: 'settings-delete-all',
    testID: 'overlay-scrim',
    open: openSettingsItem('settings.data.deleteAll'),
  },
  { name: 'storage-unreadable', testID: 'storage-notice', createEntries: createUnreadableEntries },
  {
    name: 'storage-full',
    testID: 'storage-notice',
    async open(user) {
      await user.tap('settings-tile');
      await fillStorage(user.page);
      await user.tapText('settings.haptics.label');
    },
  },
  {
    name: 'crash',
    testID: 'crash-screen',
    prepare: disableWebGl,
    open: (user) => user.tap('start-case-button', 'begin-button'),
    expectedErrorPattern: /WebGL is disabled/,
  },
  {
    name: 'model-error',
    testID: 'model-error-screen',
    prepare: corruptAirwayModel,
    expectedErrorPattern: /airway/i,
  },
].map((state) => ({ ...state, isMenu: true }));
