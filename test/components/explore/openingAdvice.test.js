import { getNodes } from '../../../airway/tree';
import { computeOpeningAdvice } from '../../../components/explore/openingAdvice';
import { getHintSigns } from '../../../components/scope/controls/controlMapping';
import { stepScope } from '../../../simulation/scope';
import { createViewpointScope } from '../../../simulation/viewpoint';

const FRAME_MS = 50;
const MAX_FRAME_COUNT = 400;
const STEP_DEG = 4;

/** Obeys one correction at a time from the viewpoint of `nodeId`, as the status line words it. */
function followAdvice(nodeId, operatorPosition) {
  const scope = createViewpointScope(nodeId, { operatorPosition });
  let advice = null;
  let contactCount = 0;
  for (let index = 0; index < MAX_FRAME_COUNT && scope.nodeId !== nodeId; index += 1) {
    advice = computeOpeningAdvice(scope, nodeId, advice?.isAligned);
    const { rotationSign, angulationSign } = getHintSigns(advice);
    const input = {
      motion: advice.isAligned ? 'advance' : null,
      rotationDeltaDeg: rotationSign * STEP_DEG,
      angulationDeltaDeg: rotationSign ? 0 : angulationSign * STEP_DEG,
    };
    if (stepScope(scope, input, FRAME_MS).hasContactOnset) contactCount += 1;
  }
  return { nodeId: scope.nodeId, contactCount };
}

test.each(['head', 'facing'])(
  'leads into every bronchus with no contact from the %s position',
  (operatorPosition) => {
    const nodeIds = getNodes()
      .filter((node) => node.side !== 'C')
      .map((node) => node.id);
    expect(nodeIds.map((nodeId) => followAdvice(nodeId, operatorPosition))).toEqual(
      nodeIds.map((nodeId) => ({ nodeId, contactCount: 0 })),
    );
  },
);
