import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import ReadoutBar from '../procedure/ReadoutBar';

const selectReadouts = (state) => ({
  elapsedSeconds: state.elapsedSeconds,
  contactCount: state.contactCount,
  cough: state.cough,
  sedationGauge: state.sedationGauge,
  sedationLevel: state.sedation,
  spo2: state.spo2,
});

export default function ReplayReadouts({ store, style }) {
  return (
    <View style={[styles.row, style]}>
      <ReadoutBar {...useStore(store, useShallow(selectReadouts))} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
