import { useTranslation } from 'react-i18next';

import ReplayPlayer from '../components/replay/ReplayPlayer';
import useStoredRecord from '../components/run/useStoredRecord';
import useStoredRun from '../components/run/useStoredRun';
import LoadingIndicator from '../components/ui/LoadingIndicator';
import Screen from '../components/ui/Screen';
import StateMessage from '../components/ui/StateMessage';
import { useHistory } from '../store/StoreProvider';

export default function ReplayScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { runId, startMs } = route.params;
  const loadReplay = useHistory((state) => state.loadReplay);
  const run = useStoredRun(runId);
  const replay = useStoredRecord(runId, loadReplay);

  if (run && replay) {
    return <ReplayPlayer run={run} replay={replay} momentMs={startMs} onBack={navigation.goBack} />;
  }
  return (
    <Screen scheme="scope" title={t('results.replay.title')} onBack={navigation.goBack}>
      {run === null || replay === null ? (
        <StateMessage
          icon="videocam-off-outline"
          tone="neutral"
          title={t('results.replay.unavailable.title')}
          message={t('results.replay.unavailable.message')}
          action={{
            label: t('results.replay.unavailable.action'),
            onPress: () => navigation.goBack(),
          }}
        />
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}
