import { screen, within } from '@testing-library/react-native';

import {
  jumpToNode,
  openExploration,
  readScope,
  tapDiagramBranch,
} from '../support/anatomyControls';
import { pressByTestId } from '../support/buttons';

async function openCompare() {
  await openExploration();
  await pressByTestId('compare-button');
}

function getLabelTexts(side) {
  const view = within(screen.getByTestId(`pair-view-${side}`));
  return view.getAllByTestId(/^opening-label-/).map(({ props }) => props['aria-label']);
}

test('counts the segmental bronchi of each lung', async () => {
  await openCompare();
  expect(screen.getByText('Right · 10 bronchi')).toBeOnTheScreen();
  expect(screen.getByText('Left · 8 bronchi')).toBeOnTheScreen();
});

test('states the differences', async () => {
  await openCompare();
  for (const fact of [
    /25° from vertical/,
    /intermedius/,
    /B1 and B2 share/,
    /lingula/,
    /no separate B7/,
  ]) {
    expect(screen.getByText(fact)).toBeOnTheScreen();
  }
});

test('shows the labelled views of a pair side by side', async () => {
  await openCompare();
  await pressByTestId('pair-upper');
  expect([getLabelTexts('R'), getLabelTexts('L')]).toEqual([
    ['B1', 'B2', 'B3'],
    ['B1+2', 'B3'],
  ]);
});

test('pairs a tapped segment with its equivalent', async () => {
  await openCompare();
  await tapDiagramBranch('L_B6');
  expect(screen.getByTestId('opening-ring-R_B6')).toBeOnTheScreen();
  expect(screen.getByTestId('opening-ring-L_B6')).toBeOnTheScreen();
});

test('leads into the scope at the view that was shown', async () => {
  await openCompare();
  await pressByTestId('pair-middle');
  await pressByTestId('open-scope-L');
  expect(screen.getByTestId('current-node')).toHaveTextContent('Lingular bronchus');
  expect(readScope().nodeId).toBe('L_LINGULA');
});

test('leaves no extra screen behind after leading into the scope', async () => {
  await openCompare();
  await pressByTestId('pair-lower');
  await pressByTestId('open-scope-R');
  await pressByTestId('back-button');
  expect(screen.getByTestId('title-screen')).toBeOnTheScreen();
});

test('does not repeat an earlier jump on going back', async () => {
  await openCompare();
  await pressByTestId('pair-lower');
  await pressByTestId('open-scope-R');
  await jumpToNode('L_B3');
  await pressByTestId('compare-button');
  await pressByTestId('back-button');
  expect(screen.getByTestId('current-node')).toHaveTextContent('Left B3');
});
