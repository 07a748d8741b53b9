// Poses for the pictures that scripts render.
import { sampleRoute } from '../../airway/centerline';
import { createCaseSpec } from '../../simulation/caseSpec';
import { getLesion } from '../../simulation/lesion';
import { createScopeAt, getCamera } from '../../simulation/scope';
import { aimScopeAt } from '../../simulation/scopeOrientation';
import { createLesionViewScope, createViewpointScope } from '../../simulation/viewpoint';
import { getNode } from '../../airway/tree';

/** The branch point from which the opening of `nodeId` is seen. */
export const createViewpointFrame = (nodeId) => ({
  camera: getCamera(createViewpointScope(nodeId)),
});

/** The view down the centerline from `offsetMm` past the entrance of `nodeId`. */
export function createCenterlineFrame(nodeId, offsetMm) {
  return { camera: getCamera(createScopeAt(nodeId, getNode(nodeId).entranceDepthMm + offsetMm)) };
}

/** The viewpoint of `nodeId`, turned so that its own opening is in the middle. */
export function createOpeningFrame(nodeId) {
  const scope = createViewpointScope(nodeId);
  aimScopeAt(scope, sampleRoute(nodeId, getNode(nodeId).entranceDepthMm + 1).position);
  return { camera: getCamera(scope) };
}

/** The view of the lesion of the first seed that gives `form` at `difficulty`. */
export function createLesionFrame(form, difficulty) {
  for (let seed = 1; ; seed += 1) {
    const lesion = getLesion(createCaseSpec(seed, difficulty));
    if (lesion.form === form) return { camera: getCamera(createLesionViewScope(lesion)), lesion };
  }
}
