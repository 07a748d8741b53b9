import { ROUTES } from '../../constants/routes';
import { getRouteOptions } from '../../navigation/routeOptions';

const routeNames = Object.values(ROUTES);

test('only screens without a scope view, slider or scrubber swipe back', () => {
  expect(routeNames.filter((name) => getRouteOptions(name, false).gestureEnabled)).toEqual([
    ROUTES.title,
    ROUTES.caseSetup,
    ROUTES.results,
    ROUTES.quizSetup,
    ROUTES.history,
  ]);
});

test('reduced motion turns off every transition', () => {
  const animations = routeNames.map((name) => getRouteOptions(name, true).animation);
  expect(new Set(animations)).toEqual(new Set(['none']));
});
