import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { ROUTES } from '../../constants/routes';
import { useProcedure, useSettings, useStores } from '../../store/StoreProvider';

/**
 * Keeps the stack in step with the case: going back pauses a running case, the first case opens
 * the tutorial, a completed case opens Results and an abandoned one returns to Title.
 */
export default function useProcedureNavigation() {
  const navigation = useNavigation();
  const { procedure } = useStores();
  const isOpen = useProcedure((state) => state.sessionId !== null);
  const pauseCase = useProcedure((state) => state.pauseCase);
  const tutorialSeen = useSettings((state) => state.tutorialSeen);

  usePreventRemove(isOpen, pauseCase);
  // The screen unmounts with an open case only after a render error.
  useEffect(() => pauseCase, [pauseCase]);

  useEffect(() => {
    if (!tutorialSeen) navigation.navigate(ROUTES.tutorial);
  }, [navigation, tutorialSeen]);

  useEffect(() => {
    if (isOpen) return;
    const { session } = procedure.getState();
    const routes = [navigation.getState().routes[0]];
    if (session.state === 'completed') {
      routes.push({ name: ROUTES.results, params: { runId: session.id } });
    }
    navigation.reset({ index: routes.length - 1, routes });
  }, [isOpen, navigation, procedure]);
}
