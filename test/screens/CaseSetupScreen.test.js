import { act, fireEvent, screen } from '@testing-library/react-native';

import { RECORD_KINDS } from '../../storage/keys';
import { pressElement } from '../support/historyControls';
import { flushPromises, renderApp } from '../support/renderApp';
import { createRunEntries } from '../support/storedRuns';

const getSwitch = (name) => screen.getByRole('switch', { name });

const pressControl = (testID) => pressElement(screen.getByTestId(testID));

async function openCaseSetup(options) {
  const app = await renderApp(options);
  await pressControl('start-case-button');
  return app;
}

function readAutosaves(keyValueStore) {
  return Object.entries(keyValueStore.getEntries())
    .filter(([key]) => key.startsWith(RECORD_KINDS.autosave))
    .map(([, text]) => JSON.parse(text).data);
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
  await pressControl('difficulty-standard');
  await pressControl('labels-toggle');
  await pressControl('guide-toggle');
  await pressControl('begin-button');

  expect(screen.getByTestId('endoscope-view')).toBeOnTheScreen();
  expect(readAutosaves(keyValueStore)).toMatchObject([
    {
      case: { seed: 7, difficulty: 'standard' },
      state: 'pre_sedation',
      labelsOn: false,
      isGuided: false,
    },
  ]);
});

test('a double tap on Begin starts one case', async () => {
  const createSeed = jest.fn(() => 1);
  const { keyValueStore } = await openCaseSetup({ createSeed });
  const beginButton = screen.getByTestId('begin-button');
  act(() => {
    fireEvent.press(beginButton);
    fireEvent.press(beginButton);
  });
  await flushPromises();

  expect(createSeed).toHaveBeenCalledTimes(1);
  expect(readAutosaves(keyValueStore)).toHaveLength(1);
});
