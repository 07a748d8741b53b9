import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useHistory, useSettings, useStorageStatus } from '../../store/StoreProvider';
import StorageToast from './StorageToast';

// Leaves Back, Pause and the patient's readouts uncovered.
const HEADER_CLEARANCE = 64;

/** Announces each new storage problem over any screen. History and Settings keep listing it. */
export default function StorageNotice() {
  const insets = useSafeAreaInsets();
  const hasFailedWrite = useStorageStatus((status) => status.hasFailedWrite);
  const unreadableCount = useStorageStatus((status) => status.unreadableKeys.length);
  const acknowledgedCount = useSettings((settings) => settings.acknowledgedUnreadableCount);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const isHistoryLoaded = useHistory((history) => history.isLoaded);
  const newestRunId = useHistory((history) => history.summaries[0]?.id);
  const hasNewUnreadable =
    isHistoryLoaded && unreadableCount > 0 && unreadableCount !== acknowledgedCount;
  const position = {
    top: insets.top + HEADER_CLEARANCE,
    left: insets.left + spacing.md,
    right: insets.right + spacing.md,
  };

  return (
    <View style={[styles.stack, position]}>
      {/* The key shows the toast again for each run that finishes while writes still fail. */}
      {hasFailedWrite && <StorageToast key={newestRunId} kind="writeFailed" />}
      {hasNewUnreadable && (
        <StorageToast
          kind="unreadable"
          count={unreadableCount}
          onClose={() => updateSettings({ acknowledgedUnreadableCount: unreadableCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
});
