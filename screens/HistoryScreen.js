import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import HistoryContent from '../components/history/HistoryContent';
import StorageWarnings from '../components/storage/StorageWarnings';
import LoadingIndicator from '../components/ui/LoadingIndicator';
import Screen from '../components/ui/Screen';
import StateMessage from '../components/ui/StateMessage';
import { ROUTES } from '../constants/routes';
import { useHistory } from '../store/StoreProvider';

export default function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const isLoaded = useHistory((history) => history.isLoaded);
  const summaries = useHistory((history) => history.summaries);
  const hasRuns = isLoaded && summaries.length > 0;

  const openRun = useCallback(
    (summary) => navigation.navigate(ROUTES.results, { runId: summary.id, isReadOnly: true }),
    [navigation],
  );

  return (
    <Screen
      testID="history-screen"
      title={t('history.title')}
      subtitle={hasRuns ? t('history.runCount', { count: summaries.length }) : undefined}
      onBack={navigation.goBack}
      isScrollable={!hasRuns}
    >
      {!isLoaded && <LoadingIndicator />}
      {hasRuns && <HistoryContent summaries={summaries} onOpen={openRun} />}
      {isLoaded && !hasRuns && (
        <>
          <StorageWarnings />
          <StateMessage
            icon="trending-up"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{
              label: t('common.startCase'),
              icon: 'play',
              onPress: () => navigation.navigate(ROUTES.caseSetup),
            }}
          />
        </>
      )}
    </Screen>
  );
}
