import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Debrief from '../components/results/Debrief';
import ReplayButton from '../components/results/ReplayButton';
import ResultsActions from '../components/results/ResultsActions';
import useRunSubtitle from '../components/run/useRunSubtitle';
import useStoredRun from '../components/run/useStoredRun';
import LoadingIndicator from '../components/ui/LoadingIndicator';
import Screen from '../components/ui/Screen';
import StateMessage from '../components/ui/StateMessage';
import useLayout from '../components/ui/useLayout';

const MIN_HEADER_ACTIONS_WIDTH = 568;

export default function ResultsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { runId, isReadOnly = false } = route.params;
  const run = useStoredRun(runId);
  const subtitle = useRunSubtitle(run);
  const { width, fontScale } = useWindowDimensions();
  // A phone in landscape has width to spare and no height for a second bar.
  const areActionsInHeader = useLayout().isShort && width / fontScale >= MIN_HEADER_ACTIONS_WIDTH;
  const actions = run && <ResultsActions run={run} isReadOnly={isReadOnly} />;

  return (
    <Screen
      testID="results-screen"
      title={t('results.title')}
      subtitle={subtitle}
      onBack={navigation.goBack}
      headerRight={
        <>
          {run && <ReplayButton runId={runId} />}
          {areActionsInHeader && actions}
        </>
      }
      footer={!areActionsInHeader && actions}
    >
      {run && <Debrief run={run} />}
      {run === undefined && <LoadingIndicator />}
      {run === null && (
        <StateMessage
          icon="document-outline"
          tone="warning"
          title={t('results.unreadable.title')}
          message={t('results.unreadable.message')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
