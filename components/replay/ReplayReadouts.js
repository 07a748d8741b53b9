import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import ReadoutBar from '../readouts/ReadoutBar';

const selectReadouts = (state) => ({
  elapsedSeconds: state.elapsedSeconds,
  contactCount: state.contactCount,
  cough: state.cough,
  sedationGauge: state.sedationGauge,
  sedationLevel: state.sedation,
  spo2: state.spo2,
});

export default function ReplayReadouts({ store }) {
  return <ReadoutBar {...useStore(store, useShallow(selectReadouts))} />;
}
