interface RouteMatch<Route> {
  route: Route;
  params: Record<string, string>;
}

/** Finds the route, such as `GET /teams/{id}`, that matches a `target` such as `GET /teams/7`. */
export function matchRoute<Route extends string>(
  routes: Route[],
  target: string,
): RouteMatch<Route> | undefined {
  for (const route of routes) {
    const match = target.match(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    if (match) return { route, params: { ...match.groups } };
  }
  return undefined;
}
