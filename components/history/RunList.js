import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useHistory } from '../../store/StoreProvider';
import AppText from '../ui/AppText';
import Dialog from '../ui/Dialog';
import useLayout from '../ui/useLayout';
import HistoryRow from './HistoryRow';
import RunCard from './RunCard';

const INITIAL_ROW_COUNTS = { phone: 6, tablet: 14 };
const WINDOW_SIZE_SCREENS = 7;

/** The virtualized list of runs below `header`, with confirmed deletion. */
export default function RunList({ summaries, personalBestId, header, onOpen }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const deleteRun = useHistory((history) => history.deleteRun);
  const [summaryToDelete, setSummaryToDelete] = useState(null);
  const openSwipeableRef = useRef(null);

  const closeOtherRow = useCallback((swipeable) => {
    if (openSwipeableRef.current !== swipeable) openSwipeableRef.current?.close();
    openSwipeableRef.current = swipeable;
  }, []);

  const cancelDeletion = () => setSummaryToDelete(null);

  function confirmDeletion() {
    deleteRun(summaryToDelete.id);
    setSummaryToDelete(null);
  }

  const renderRow = ({ item }) => (
    <HistoryRow
      summary={item}
      isPersonalBest={item.id === personalBestId}
      onOpen={onOpen}
      onDelete={setSummaryToDelete}
      onSwipe={closeOtherRow}
    />
  );

  const listHeader = (
    <View style={styles.header}>
      {header}
      <View style={styles.titleRow}>
        <AppText accessibilityRole="header" variant="captionBold" isSecondary>
          {t('history.list.title')}
        </AppText>
        <AppText aria-hidden variant="micro" isSecondary>
          {t('history.list.hint')}
        </AppText>
      </View>
    </View>
  );

  return (
    <>
      <FlatList
        testID="history-list"
        data={summaries}
        renderItem={renderRow}
        ListHeaderComponent={listHeader}
        initialNumToRender={isTablet ? INITIAL_ROW_COUNTS.tablet : INITIAL_ROW_COUNTS.phone}
        windowSize={WINDOW_SIZE_SCREENS}
        showsVerticalScrollIndicator={false}
        onScrollBeginDrag={() => closeOtherRow(null)}
        style={styles.list}
      />
      {summaryToDelete && (
        <Dialog
          isVisible
          icon="trash"
          tone="danger"
          title={t('history.deleteRun.title')}
          message={t('history.deleteRun.message')}
          actions={[
            {
              label: t('common.delete'),
              variant: 'danger',
              testID: 'confirm-delete',
              onPress: confirmDeletion,
            },
            { label: t('common.cancel'), onPress: cancelDeletion },
          ]}
          onDismiss={cancelDeletion}
        >
          <RunCard summary={summaryToDelete} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
