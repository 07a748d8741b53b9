import { pressByTestId } from '../../support/buttons';
import { renderApp } from '../../support/renderApp';

async function openScreen(testID, settings) {
  const app = await renderApp({ settings });
  await pressByTestId(testID);
  return app;
}

test.each([
  ['an option card', 'quiz-tile', 'quiz-mode-find'],
  ['a segment', 'quiz-tile', 'quiz-side-L'],
  ['a switch', 'start-case-button', 'guide-toggle'],
])('%s ticks once when it changes', async (name, screenTestID, controlTestID) => {
  const { haptics } = await openScreen(screenTestID);
  await pressByTestId(controlTestID);
  expect(haptics.playSelection).toHaveBeenCalledTimes(1);
});

test('the selected option does not tick again', async () => {
  const { haptics } = await openScreen('quiz-tile');
  await pressByTestId('quiz-mode-name');
  expect(haptics.playSelection).not.toHaveBeenCalled();
});

test('a choice does not tick while haptics are off', async () => {
  const { haptics } = await openScreen('quiz-tile', { haptics: false });
  await pressByTestId('quiz-mode-find');
  expect(haptics.playSelection).not.toHaveBeenCalled();
});
