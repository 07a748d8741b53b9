import { getNodes, ZONES } from '../../airway/tree';
import en from '../../locales/en.json';
import ja from '../../locales/ja.json';
import { getGuideInstruction } from '../../simulation/guide';
import { IDLE_INPUT, stepSession } from '../../simulation/session';
import { applySuction, sprayLidocaine, takeBiopsy } from '../../simulation/tools';
import {
  createTestSession,
  driveIntoWall,
  driveToLesion,
  driveToNode,
  followGuide,
  getLastEvent,
  giveDoses,
  holdMotion,
  playGuidedExam,
  waitFor,
} from '../support/learner';
import { createDelayedLearner } from '../support/learnerWithDelay';

// The lesion of the default seed is in the left lung.

function playUntil(key) {
  return playGuidedExam({ shouldStop: (instruction) => instruction.key === `guide.${key}` });
}

/** Returns the instruction of each frame of a guided exam. */
function recordInstructions(options) {
  const instructions = [];
  playGuidedExam({ ...options, shouldStop: (instruction) => instructions.push(instruction) < 0 });
  return instructions;
}

function lookUpText(table, key) {
  const [, ...path] = key.split('.');
  return path.reduce((entry, name) => entry?.[name], table);
}

describe('in an obedient exam', () => {
  let instructions;
  beforeAll(() => {
    instructions = recordInstructions();
  });

  test('the step number counts from 1 to 11 without going back', () => {
    const stepNumbers = instructions.map((instruction) => instruction.stepNumber);
    const changes = stepNumbers.filter((number, index) => number !== stepNumbers[index - 1]);
    expect(changes).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  });

  test('the lesion is marked only from its discovery to the hit', () => {
    const marked = instructions.filter((instruction) => instruction.isLesionMarked);
    expect([marked[0].key, marked.at(-1).key]).toEqual(['guide.lesionSeen', 'guide.takeBiopsy']);
  });

  test('six sprays cover the nine zones', () => {
    expect(instructions.filter(({ control }) => control === 'spray')).toHaveLength(6);
  });
});

test.each([
  [1, 'R_B1'],
  [7, 'L_B1_2'],
])('with seed %d the inspection starts in the unaffected lung, at %s', (seed, expectedId) => {
  const instructions = recordInstructions({ seed });
  const first = instructions.find(({ openingNodeId }) => /_B\d/.test(openingNodeId));
  expect(first.openingNodeId).toBe(expectedId);
});

test('fewer than 1 in 100 changes of instruction revert within 150 ms', () => {
  const keys = recordInstructions({ playFrame: createDelayedLearner(1) }).map(({ key }) => key);
  const changeIndices = keys.flatMap((key, index) => (key === keys[index - 1] ? [] : [index]));
  const revertedIndices = changeIndices.filter((index) =>
    keys.slice(index + 1, index + 4).includes(keys[index - 1]),
  );
  expect(revertedIndices.length).toBeLessThan(changeIndices.length / 100);
});

describe('steering', () => {
  test.each([
    [40, 'guide.opening.bendDown'],
    [-40, 'guide.opening.bendUp'],
  ])('after a bend of %d degrees in the trachea is %s', (angulationDeltaDeg, expectedKey) => {
    const session = playUntil('advanceToLandmark.CARINA');
    stepSession(session, { ...IDLE_INPUT, angulationDeltaDeg }, 50);
    expect(getGuideInstruction(session)).toMatchObject({ key: expectedKey, control: 'pad' });
  });

  test('names the direction of the rotation that it asks for', () => {
    const rotations = recordInstructions().filter(({ control }) => control === 'ring');
    expect(rotations.map(({ key }) => key.includes('.clockwise'))).toEqual(
      rotations.map(({ steering }) => steering.rotationDeltaDeg > 0),
    );
  });
});

describe('recovery', () => {
  test('asks for another dose when the first has partly worn off', () => {
    const session = playUntil('sedate.again');
    waitFor(session, 120000);
    giveDoses(session, 1);
    expect(getGuideInstruction(session).control).toBe('midazolam');
  });

  test('asks for sedation after an unsedated insertion', () => {
    const session = createTestSession();
    holdMotion(session, 'advance', 100);
    expect(getGuideInstruction(session).control).toBe('midazolam');
  });

  test('withdraws from a wrong bronchus and names the right one', () => {
    const session = playUntil('spray.carina');
    sprayLidocaine(session);
    applySuction(session);
    driveToNode(session, 'L_MAIN');
    expect(getGuideInstruction(session)).toMatchObject({
      key: 'guide.wrongBronchus',
      control: 'withdraw',
      openingNodeId: 'R_MAIN',
    });
  });

  test('backs off from the wall', () => {
    const session = playUntil('advanceToLandmark.CARINA');
    driveIntoWall(session);
    expect(getGuideInstruction(session)).toMatchObject({
      key: 'guide.backOff',
      control: 'withdraw',
    });
  });

  test('holds still during a severe cough', () => {
    const session = playUntil('advanceToLandmark.CARINA');
    driveIntoWall(session);
    waitFor(session, 60000);
    while (!getLastEvent(session, 'pushBack')) {
      waitFor(session, 1000);
      holdMotion(session, 'advance', 50);
    }
    expect(getGuideInstruction(session)).toMatchObject({ key: 'guide.cough', control: null });
  });

  test.each([
    [80000, 'guide.spo2Falling'],
    [120000, 'guide.oversedated'],
  ])('%d ms after five doses is %s', (elapsedMs, expectedKey) => {
    const session = createTestSession();
    giveDoses(session, 5);
    waitFor(session, elapsedMs);
    expect(getGuideInstruction(session)).toMatchObject({ key: expectedKey, control: 'wait' });
  });

  test('sprays again ahead of a zone whose anaesthesia is about to expire', () => {
    const session = playUntil('spray.carina');
    sprayLidocaine(session);
    waitFor(session, 590000);
    expect(getGuideInstruction(session)).toMatchObject({
      key: 'guide.spray.again',
      params: { zone: 'R_main' },
    });
  });

  test('skips the biopsy step after an early hit', () => {
    const session = playUntil('advanceToLandmark.CARINA');
    driveToLesion(session);
    takeBiopsy(session);
    followGuide(session, { shouldStop: ({ stepNumber }) => stepNumber >= 9 });
    expect(getGuideInstruction(session).key).toBe('guide.removeScope');
  });
});

describe.each([
  ['English', en.guide, en.anatomy, 'labelEn', 72],
  ['Japanese', ja.guide, ja.anatomy, 'labelJa', 36],
])('the %s text', (_, table, anatomy, labelField, maxLength) => {
  test('of each instruction exists and fits two lines with its names', () => {
    const labels = Object.fromEntries(getNodes().map((node) => [node.id, node[labelField]]));
    const instructions = [1, 7].flatMap((seed) =>
      recordInstructions({ seed, playFrame: createDelayedLearner(seed) }),
    );
    const texts = instructions.map(({ key, params }) =>
      lookUpText(table, key)
        .replace('{{node}}', labels[params.nodeId])
        .replace('{{zone}}', anatomy.zones[params.zone]),
    );
    const faultyTexts = texts.filter(
      (text) => text.length > maxLength || text.includes('undefined'),
    );
    expect([...new Set(faultyTexts)]).toEqual([]);
  });

  test('for expired anaesthesia fits two lines with any zone', () => {
    const lengths = ZONES.map(
      (zone) => table.spray.again.replace('{{zone}}', anatomy.zones[zone]).length,
    );
    expect(Math.max(...lengths)).toBeLessThanOrEqual(maxLength);
  });
});

test('from B7, names B8 and not the rest of the basal trunk that leads to it', () => {
  const instruction = recordInstructions().find(
    ({ openingNodeId }) => openingNodeId === 'R_BASAL_DISTAL',
  );
  expect(instruction.params.nodeId).toBe('R_B8');
});
