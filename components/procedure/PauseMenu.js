import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ROUTES } from '../../constants/routes';
import { useProcedure } from '../../store/StoreProvider';
import AbandonDialog from './AbandonDialog';
import HelpSheet from './HelpSheet';
import PauseDialog from './PauseDialog';

/** The pause dialog and the pages that it leads to. Mount it while the case is paused. */
export default function PauseMenu() {
  const navigation = useNavigation();
  const continueCase = useProcedure((state) => state.continueCase);
  const restartCase = useProcedure((state) => state.restartCase);
  const quitCase = useProcedure((state) => state.quitCase);
  const [page, setPage] = useState(null);
  const closePage = () => setPage(null);

  function selectItem(key) {
    if (key === 'tutorial') navigation.navigate(ROUTES.tutorial, { isReplay: true });
    else setPage(key);
  }

  if (page === null) return <PauseDialog onResume={continueCase} onSelect={selectItem} />;
  if (page === 'help') return <HelpSheet onDismiss={closePage} />;
  return (
    <AbandonDialog
      action={page}
      onConfirm={page === 'restart' ? restartCase : quitCase}
      onCancel={closePage}
    />
  );
}
