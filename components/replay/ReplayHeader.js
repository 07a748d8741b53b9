import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import useRunSubtitle from '../run/useRunSubtitle';
import BackButton from '../ui/BackButton';
import ScreenHeader from '../ui/ScreenHeader';
import useLayout from '../ui/useLayout';
import ReplayReadouts from './ReplayReadouts';

/** The title above the readouts. Where height is scarce, the readouts replace the title. */
export default function ReplayHeader({ store, run, onBack }) {
  const { t } = useTranslation();
  const { isDense } = useLayout();
  const subtitle = useRunSubtitle(run);

  if (isDense) {
    return (
      <View style={styles.row}>
        <BackButton onPress={onBack} />
        <ReplayReadouts store={store} />
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      <ScreenHeader title={t('results.replay.title')} subtitle={subtitle} onBack={onBack} />
      <View style={styles.row}>
        <ReplayReadouts store={store} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
