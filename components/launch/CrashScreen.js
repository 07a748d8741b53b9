import { useTranslation } from 'react-i18next';

import { useProcedure } from '../../store/StoreProvider';
import Button from '../ui/Button';
import Screen from '../ui/Screen';
import StateMessage from '../ui/StateMessage';

export default function CrashScreen({ onResume, onOpenTitle }) {
  const { t } = useTranslation();
  const hasRunningCase = useProcedure((state) => state.sessionId !== null);
  const suspendCase = useProcedure((state) => state.suspendCase);

  function openTitle() {
    suspendCase();
    onOpenTitle();
  }

  const resumeAction = { label: t('shell.resumeCase'), icon: 'play', onPress: onResume };
  const titleAction = { label: t('shell.crash.openTitle'), onPress: openTitle };
  return (
    <Screen testID="crash-screen">
      <StateMessage
        icon="warning"
        tone="warning"
        title={t('shell.crash.title')}
        message={t(hasRunningCase ? 'shell.crash.caseMessage' : 'shell.crash.message')}
        action={hasRunningCase ? resumeAction : titleAction}
      >
        {hasRunningCase && <Button variant="ghost" isCompact {...titleAction} />}
      </StateMessage>
    </Screen>
  );
}
