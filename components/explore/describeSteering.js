import { getHintSigns } from '../scope/controls/controlMapping';

const ANGLE_STEP_DEG = 5;

const roundAngle = (angleDeg) => Math.round(Math.abs(angleDeg) / ANGLE_STEP_DEG) * ANGLE_STEP_DEG;
const getRotationName = (sign) => (sign > 0 ? 'clockwise' : 'anticlockwise');
const getBendName = (sign) => (sign > 0 ? 'up' : 'down');

/** Returns the sentence for a steering `hint`. A real lever is pushed against the bend. */
export function describeSteering(t, hint, leverDirection) {
  const { rotationSign, angulationSign } = getHintSigns(hint);
  const padSign = leverDirection === 'lever' ? -angulationSign : angulationSign;
  const steps = [
    rotationSign &&
      t(`explore.steering.rotate.${getRotationName(rotationSign)}`, {
        degrees: roundAngle(hint.rotationDeltaDeg),
      }),
    angulationSign &&
      t(`explore.steering.bend.${getBendName(angulationSign)}`, {
        degrees: roundAngle(hint.angulationDeltaDeg),
        pad: t(`explore.steering.pad.${getBendName(padSign)}`),
      }),
  ].filter(Boolean);
  if (steps.length === 0) return t('explore.steering.straight');
  return t('explore.steering.sentence', { steps: steps.join(t('common.listSeparator')) });
}

/** Returns the one correction of `hint` to make next: rotation first, then angulation. */
export function describeNextCorrection(t, hint) {
  const { rotationSign, angulationSign } = getHintSigns(hint);
  if (rotationSign) return t(`explore.steering.live.${getRotationName(rotationSign)}`);
  if (angulationSign) return t(`explore.steering.live.${getBendName(angulationSign)}`);
  return t('explore.steering.live.advance');
}
