import { ROUTES } from '../constants/routes';
import { schemeColors } from '../constants/theme';

const SCOPE_ROUTES = [
  ROUTES.procedure,
  ROUTES.tutorial,
  ROUTES.replay,
  ROUTES.exploration,
  ROUTES.quizRound,
];

// On these screens a horizontal drag steers, scrubs or slides, and must not navigate back.
const DRAG_ROUTES = [...SCOPE_ROUTES, ROUTES.compare, ROUTES.settings];

export function getRouteScheme(routeName) {
  return SCOPE_ROUTES.includes(routeName) ? 'scope' : 'light';
}

export function getRouteOptions(routeName, isMotionReduced) {
  const scheme = getRouteScheme(routeName);
  const animation = scheme === 'scope' ? 'fade' : 'default';
  return {
    headerShown: false,
    animation: isMotionReduced ? 'none' : animation,
    gestureEnabled: !DRAG_ROUTES.includes(routeName),
    // iOS 26 swipes back from anywhere by default, which would take the swipe of a History row.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: schemeColors[scheme].background },
  };
}
