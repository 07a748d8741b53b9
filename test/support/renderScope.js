import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import LanguageProvider from '../../components/launch/LanguageProvider';
import { createStores } from '../../store/createStores';
import StoreProvider from '../../store/StoreProvider';
import { createFakeDependencies } from './fakeDependencies';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/** Renders `element` as the focused screen of a stack, inside the app's providers on stand-ins. */
export async function renderScope(element, settings = {}) {
  const dependencies = createFakeDependencies();
  const stores = createStores(dependencies);
  stores.settings.setState(settings);
  const navigationRef = createRef();

  const wrapInProviders = (screenElement) => (
    <GestureHandlerRootView>
      <StoreProvider stores={stores}>
        <LanguageProvider>
          <NavigationContainer ref={navigationRef}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Scope">{() => screenElement}</Stack.Screen>
              <Stack.Screen name="Other" component={EmptyScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </LanguageProvider>
      </StoreProvider>
    </GestureHandlerRootView>
  );
  const actAsync = (action) => act(async () => action());
  const { rerender, unmount } = render(wrapInProviders(element));
  await actAsync(() => {});

  return {
    ...dependencies,
    unmount,
    rerender: (nextElement) => actAsync(() => rerender(wrapInProviders(nextElement))),
    advanceTime: (durationMs, frameMs) =>
      actAsync(() => dependencies.clock.advance(durationMs, frameMs)),
    changeAppState: (state) => actAsync(() => dependencies.appState.changeState(state)),
    blurScreen: () => actAsync(() => navigationRef.current.navigate('Other')),
    focusScreen: () => actAsync(() => navigationRef.current.goBack()),
  };
}
