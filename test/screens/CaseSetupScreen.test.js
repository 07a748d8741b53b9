import { screen } from '@testing-library/react-native';

import { RECORD_KINDS } from '../../storage/keys';
import { pressByTestId, pressTwice } from '../support/buttons';
import { renderApp } from '../support/renderApp';
import { createRunEntries } from '../support/storedRuns';

const getSwitch = (name) => screen.getByRole('switch', { name });

async function openCaseSetup(options) {
  const app = await renderApp(options);
  await pressByTestId('start-case-button');
  return app;
}

test('a first case is Basic and guided', async () => {
  await openCaseSetup();
  expect(screen.getByRole('radio', { name: 'Basic' })).toBeChecked();
  expect(getSwitch('Guide me')).toBeChecked();
});

test.each([true, false])('the labels toggle starts at labelsDefault %s', async (labelsDefault) => {
  await openCaseSetup({ settings: { labelsDefault } });
  const toggle = screen.getByRole('switch', {
    name: 'Show bronchus labels',
    checked: labelsDefault,
  });
  expect(toggle).toBeOnTheScreen();
});

test('the guide is off after a completed run', async () => {
  await openCaseSetup({ entries: createRunEntries([{ total: 40 }]) });
  expect(getSwitch('Guide me')).not.toBeChecked();
});

test('the guide stays on after an abandoned run', async () => {
  await openCaseSetup({ entries: createRunEntries([{ total: null }]) });
  expect(getSwitch('Guide me')).toBeChecked();
});

test('Begin starts a case with the chosen options', async () => {
  const { keyValueStore } = await openCaseSetup({ seed: 7 });
  await pressByTestId('difficulty-standard');
  await pressByTestId('labels-toggle');
  await pressByTestId('guide-toggle');
  await pressByTestId('begin-button');

  expect(screen.getByTestId('endoscope-view')).toBeOnTheScreen();
  expect(keyValueStore.readRecords(RECORD_KINDS.autosave)).toMatchObject([
    {
      case: { seed: 7, difficulty: 'standard' },
      state: 'pre_sedation',
      labelsOn: false,
      isGuided: false,
    },
  ]);
});

test('a double tap on Begin starts one running case', async () => {
  const createSeed = jest.fn(() => 1);
  const { keyValueStore } = await openCaseSetup({ createSeed });

  await pressTwice('begin-button');

  expect(createSeed).toHaveBeenCalledTimes(1);
  expect(keyValueStore.readRecords(RECORD_KINDS.autosave)).toHaveLength(1);
  expect(screen.queryByTestId('pause-menu')).toBeNull();
});
