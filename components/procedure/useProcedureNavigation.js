import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { ROUTES } from '../../constants/routes';
import { useProcedure, useSettings, useStores } from '../../store/StoreProvider';
import { resetAboveRoot } from '../../utils/resetAboveRoot';

/** After a withdrawal the thumb is still on Withdraw, where Results will put its buttons. */
const REMOVAL_DELAY_MS = 1200;

function leaveProcedure(navigation, session) {
  const resultsRoute = { name: ROUTES.results, params: { runId: session.id } };
  resetAboveRoot(navigation, session.state === 'completed' ? [resultsRoute] : []);
}

/**
 * Keeps the stack in step with the case: going back pauses a running case, the first case opens
 * the tutorial, a completed case opens Results and an abandoned one returns to Title.
 */
export default function useProcedureNavigation() {
  const navigation = useNavigation();
  const { procedure, dependencies } = useStores();
  const { clock } = dependencies;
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
    if (isOpen) return undefined;
    const { session, isPaused } = procedure.getState();
    // End exam and Quit are confirmed while paused. Only a withdrawal ends a running case.
    if (isPaused) {
      leaveProcedure(navigation, session);
      return undefined;
    }
    const timerHandle = clock.setTimer(() => leaveProcedure(navigation, session), REMOVAL_DELAY_MS);
    // Going back during the delay would skip Results.
    const removeListener = navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type === 'GO_BACK') event.preventDefault();
    });
    return () => {
      clock.clearTimer(timerHandle);
      removeListener();
    };
  }, [clock, isOpen, navigation, procedure]);
}
