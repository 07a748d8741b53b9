import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { selectPersonalBest } from '../../store/historySelectors';
import StorageWarnings from '../storage/StorageWarnings';
import useLayout from '../ui/useLayout';
import PersonalBestCard from './PersonalBestCard';
import ProgressCard from './ProgressCard';
import RunList from './RunList';

/** The progress overview and the list: side by side in a wide window, else in one scroll. */
export default function HistoryContent({ summaries, onOpen }) {
  const { isWide } = useLayout();
  const personalBest = useMemo(() => selectPersonalBest({ summaries }), [summaries]);

  const overview = (
    <View style={styles.overview}>
      <StorageWarnings />
      <ProgressCard summaries={summaries} />
      <PersonalBestCard summary={personalBest} onOpen={onOpen} />
    </View>
  );

  return (
    <View style={styles.columns}>
      {isWide && (
        <ScrollView
          alwaysBounceVertical={false}
          showsVerticalScrollIndicator={false}
          style={styles.column}
          contentContainerStyle={styles.columnContent}
        >
          {overview}
        </ScrollView>
      )}
      <RunList
        summaries={summaries}
        personalBestId={personalBest?.id}
        header={isWide ? null : overview}
        onOpen={onOpen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
  columnContent: { paddingBottom: spacing.sm },
  overview: { gap: spacing.sm },
});
