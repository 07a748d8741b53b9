import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { ROUTES } from '../constants/routes';
import CaseSetupScreen from '../screens/CaseSetupScreen';
import CompareScreen from '../screens/CompareScreen';
import ExplorationScreen from '../screens/ExplorationScreen';
import HistoryScreen from '../screens/HistoryScreen';
import ProcedureScreen from '../screens/ProcedureScreen';
import QuizRoundScreen from '../screens/QuizRoundScreen';
import QuizSetupScreen from '../screens/QuizSetupScreen';
import ReplayScreen from '../screens/ReplayScreen';
import ResultsScreen from '../screens/ResultsScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TitleScreen from '../screens/TitleScreen';
import TutorialScreen from '../screens/TutorialScreen';
import RouteFrame from './RouteFrame';
import { getRouteOptions } from './routeOptions';

const Stack = createNativeStackNavigator();

const PROCEDURE_STATE = { index: 1, routes: [{ name: ROUTES.title }, { name: ROUTES.procedure }] };

function renderRouteFrame({ route, children }) {
  return <RouteFrame routeName={route.name}>{children}</RouteFrame>;
}

export default function RootStack({ shouldOpenProcedure }) {
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer
      initialState={shouldOpenProcedure ? PROCEDURE_STATE : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={renderRouteFrame}
        screenOptions={({ route }) => getRouteOptions(route.name, isMotionReduced)}
      >
        <Stack.Screen name={ROUTES.title} component={TitleScreen} />
        <Stack.Screen name={ROUTES.caseSetup} component={CaseSetupScreen} />
        <Stack.Screen name={ROUTES.procedure} component={ProcedureScreen} />
        <Stack.Screen name={ROUTES.tutorial} component={TutorialScreen} />
        <Stack.Screen name={ROUTES.results} component={ResultsScreen} />
        <Stack.Screen name={ROUTES.exploration} component={ExplorationScreen} />
        <Stack.Screen name={ROUTES.compare} component={CompareScreen} />
        <Stack.Screen name={ROUTES.quizSetup} component={QuizSetupScreen} />
        <Stack.Screen name={ROUTES.quizRound} component={QuizRoundScreen} />
        <Stack.Screen name={ROUTES.replay} component={ReplayScreen} />
        <Stack.Screen name={ROUTES.history} component={HistoryScreen} />
        <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
