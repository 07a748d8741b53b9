import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes';
import { resetAboveRoot } from '../../utils/resetAboveRoot';

/** Returns a function that resets the stack to [Title, Procedure], unless Procedure is open. */
export default function useOpenProcedure() {
  const navigation = useNavigation();

  return function openProcedure() {
    const { routes } = navigation.getState();
    if (routes.some(({ name }) => name === ROUTES.procedure)) return;
    resetAboveRoot(navigation, [{ name: ROUTES.procedure }]);
  };
}
