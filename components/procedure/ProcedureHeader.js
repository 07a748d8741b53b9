import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { MIN_TOUCH_TARGET, radii, scopeColors, spacing } from '../../constants/theme';
import { useProcedure } from '../../store/StoreProvider';
import ReadoutBar from '../readouts/ReadoutBar';
import TapArea from '../scope/TapArea';
import Icon from '../ui/Icon';

function selectFigures({ readouts }) {
  const { elapsedSeconds, contactCount, cough, sedationGauge, sedationLevel, spo2 } = readouts;
  return { elapsedSeconds, contactCount, cough, sedationGauge, sedationLevel, spo2 };
}

function LiveReadoutBar() {
  return <ReadoutBar {...useProcedure(useShallow(selectFigures))} />;
}

export default function ProcedureHeader() {
  const { t } = useTranslation();
  const pauseCase = useProcedure((state) => state.pauseCase);
  return (
    <View style={styles.header}>
      <TapArea
        testID="pause-button"
        accessibilityLabel={t('procedure.tools.pause')}
        onPress={pauseCase}
        style={styles.pauseButton}
      >
        <Icon name="pause" />
      </TapArea>
      <LiveReadoutBar />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pauseButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: scopeColors.surface,
  },
});
