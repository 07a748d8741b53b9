/** Replaces every route above the first of the stack with `routes`. The first stays mounted. */
export function resetAboveRoot(navigation, routes) {
  const [rootRoute] = navigation.getState().routes;
  navigation.reset({ index: routes.length, routes: [rootRoute, ...routes] });
}
