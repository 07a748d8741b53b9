import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { selectPersonalBest } from '../../store/historySelectors';
import StorageWarnings from '../storage/StorageWarnings';
import AppText from '../ui/AppText';
import useLayout from '../ui/useLayout';
import PersonalBestCard from './PersonalBestCard';
import PracticeTotals from './PracticeTotals';
import ProgressCard from './ProgressCard';
import RunList from './RunList';

/** The progress overview and the list: side by side in a wide window, else in one scroll. */
export default function HistoryContent({ summaries, onOpen }) {
  const { t } = useTranslation();
  const { isWide, isCompact, isTablet } = useLayout();
  const hasTwoColumns = isWide && !isCompact;
  const personalBest = useMemo(() => selectPersonalBest({ summaries }), [summaries]);

  const overview = (
    <View style={styles.overview}>
      {isTablet && (
        <AppText accessibilityRole="header" variant="captionBold" isSecondary>
          {t('history.chart.title')}
        </AppText>
      )}
      <StorageWarnings />
      <ProgressCard summaries={summaries} />
      <PersonalBestCard summary={personalBest} onOpen={onOpen} />
      {isTablet && <PracticeTotals summaries={summaries} />}
    </View>
  );

  return (
    <View style={styles.columns}>
      {hasTwoColumns && (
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
        header={hasTwoColumns ? null : overview}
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
