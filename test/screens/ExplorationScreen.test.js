import { screen } from '@testing-library/react-native';
import { vec3 } from 'gl-matrix';

import { getNodes } from '../../airway/tree';
import { getCamera } from '../../simulation/scope';
import { createViewpointScope } from '../../simulation/viewpoint';
import {
  jumpToNode,
  openExploration,
  readScope,
  tapDiagramBranch,
} from '../support/anatomyControls';
import { pressByTestId } from '../support/buttons';
import { holdFor, steerToNode } from '../support/procedureDriver';
import { dragRing, tapControl } from '../support/scopeControls';

const FRAME_MS = 100;
const TOUR_TIMEOUT_MS = 20000;

const getHeading = () => screen.getByTestId('current-node');
const getImageUp = () => vec3.transformQuat([], [0, 1, 0], getCamera(readScope()).orientation);

test('opens at the carina with its openings labelled, even when labels are off by default', async () => {
  await openExploration({ settings: { labelsDefault: false } });
  expect(getHeading()).toHaveTextContent('Main carina');
  expect(screen.getByTestId('opening-label-R_MAIN')).toHaveTextContent('Right main');
});

describe('Jump to', () => {
  test('offers every bronchus as the third tap from Title', async () => {
    await openExploration();
    await pressByTestId('jump-button');
    const bronchi = getNodes().filter((node) => node.side !== 'C');
    const buttonLabels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
    expect(buttonLabels).toEqual(expect.arrayContaining(bronchi.map((node) => node.labelEn)));
  });

  test('shows the branch point with the opening ringed beside its neighbour', async () => {
    await openExploration();
    await jumpToNode('R_B6');
    expect(readScope().position).toEqual(createViewpointScope('R_B6').position);
    expect(screen.getByTestId('opening-ring-R_B6')).toBeOnTheScreen();
    expect(screen.getByTestId('opening-label-R_BASAL')).toBeOnTheScreen();
  });

  test('gives the names, the route and a landmark on a card', async () => {
    await openExploration();
    await jumpToNode('R_B8');
    expect(getHeading()).toHaveTextContent('Right B8');
    expect(screen.getByText('Anterior basal segment')).toBeOnTheScreen();
    expect(screen.getByTestId('card-route')).toHaveTextContent(
      'Trachea › Right main › Intermedius › Lower lobe › Basal trunk › B8',
    );
    expect(screen.getByTestId('card-landmark')).toHaveTextContent(/next branch after B7/);
  });

  test('names the bronchus in Japanese', async () => {
    await openExploration({ settings: { language: 'ja' } });
    await jumpToNode('L_B4');
    expect(getHeading()).toHaveTextContent('左B4');
    expect(screen.getByText('上舌枝')).toBeOnTheScreen();
  });

  test('follows a tap on a label', async () => {
    await openExploration();
    tapControl('opening-label-L_MAIN');
    expect(getHeading()).toHaveTextContent('Left main bronchus');
  });

  test('follows a tap on the enlarged map', async () => {
    await openExploration();
    await pressByTestId('mini-map');
    await tapDiagramBranch('L_B9');
    expect(getHeading()).toHaveTextContent('Left B9');
  });
});

describe('steering on from a jump', () => {
  async function steerFromJump(nodeId) {
    const app = await openExploration();
    await jumpToNode(nodeId);
    await pressByTestId('card-steer-button');
    return app;
  }

  test('keeps the target as the heading', async () => {
    await steerFromJump('R_B6');
    expect(getHeading()).toHaveTextContent('Right B6');
  });

  test('updates the advice as the scope turns', async () => {
    const app = await steerFromJump('R_B6');
    expect(screen.getByTestId('status-message')).toHaveTextContent('Rotate anticlockwise');
    dragRing(-45);
    await app.advanceTime(FRAME_MS);
    expect(screen.getByTestId('status-message')).toHaveTextContent('Bend down');
  });

  test('names the location again after withdrawing from the branch point', async () => {
    const app = await steerFromJump('L_B6');
    await holdFor(app, 'withdraw-button', 3000);
    expect(getHeading()).toHaveTextContent('Left main bronchus');
  });

  test('says why the scope stops at the end of a segment', async () => {
    const app = await steerFromJump('L_B10');
    await steerToNode(app, 'L_B10');
    await holdFor(app, 'advance-button', 2000);
    expect(screen.getByTestId('status-message')).toHaveTextContent(/goes no further/);
  });

  test('returns to the carina with one tap', async () => {
    await steerFromJump('L_B6');
    tapControl('carina-button');
    expect(getHeading()).toHaveTextContent('Main carina');
  });
});

describe('Show me', () => {
  async function startTour(nodeId) {
    const app = await openExploration();
    await jumpToNode(nodeId);
    await pressByTestId('card-show-me-button');
    return app;
  }

  test('starts at the carina with the controls in view', async () => {
    await startTour('R_B2');
    expect(screen.getByTestId('status-message')).toHaveTextContent(
      /Passing: (Main carina|Trachea)/,
    );
    expect(screen.getByTestId('rotation-ring')).toBeOnTheScreen();
  });

  test('ends at the branch point', async () => {
    const app = await startTour('R_B2');
    await app.advanceTime(TOUR_TIMEOUT_MS, 1000);
    expect(readScope().position).toEqual(createViewpointScope('R_B2').position);
  });

  test('stays where it is stopped', async () => {
    const app = await startTour('R_B2');
    await app.advanceTime(1000, FRAME_MS);
    tapControl('stop-tour-button');
    const { depthMm } = readScope();
    await app.advanceTime(1000, FRAME_MS);
    expect(readScope().depthMm).toBe(depthMm);
  });
});

describe('settings', () => {
  test.each([
    ['head', 1],
    ['facing', -1],
  ])(
    'from the %s position, the image-up vector is %d anteriorly',
    async (operatorPosition, sign) => {
      await openExploration({ settings: { operatorPosition } });
      expect(getImageUp()[1] * sign).toBeGreaterThan(0.9);
    },
  );

  test.each([
    [{ operatorPosition: 'head', leverDirection: 'direct' }, /bend down \d+° \(pad down\)/],
    [{ operatorPosition: 'head', leverDirection: 'lever' }, /bend down \d+° \(pad up\)/],
    [{ operatorPosition: 'facing', leverDirection: 'direct' }, /bend up \d+° \(pad up\)/],
  ])('the way into B6 follows %j', async (settings, expectedText) => {
    await openExploration({ settings });
    await jumpToNode('R_B6');
    expect(screen.getByTestId('card-steering')).toHaveTextContent(expectedText);
  });
});
