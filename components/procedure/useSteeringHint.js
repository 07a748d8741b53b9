import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useProcedure } from '../../store/StoreProvider';
import { getHintSigns } from '../scope/controls/controlMapping';

const NOMINAL_CORRECTION_DEG = 90;

/** Returns the guide's steering reduced to its directions, so it changes only when an arrow does. */
export default function useSteeringHint() {
  const { rotationSign, angulationSign } = useProcedure(
    useShallow((state) => getHintSigns(state.instruction?.steering)),
  );
  return useMemo(
    () => ({
      rotationDeltaDeg: rotationSign * NOMINAL_CORRECTION_DEG,
      angulationDeltaDeg: angulationSign * NOMINAL_CORRECTION_DEG,
    }),
    [rotationSign, angulationSign],
  );
}
