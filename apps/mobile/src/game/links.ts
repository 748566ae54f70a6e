import type { Href } from 'expo-router';

export type AppPath = Extract<Href, string>;

const LINK_PATTERN = /^(?:dossard:|https?:\/\/[^/]+)\/*(.*)$/;
/** Home, the screens that need no player, and the address that starts a development build. */
const IGNORED_PATH_PATTERN =
  /^\/(welcome|code|pseudo|suspended|how-to-play|expo-development-client)?([/?#]|$)/;

/** Refuses an absolute or protocol-relative URL, which the router would open outside the app. */
export function isAppPath(value: unknown): value is AppPath {
  return typeof value === 'string' && /^\/(?![/\\])/.test(value);
}

/** Returns the player's screen that `url` names, or null when it names none. */
export function getLinkedPath(url: string): AppPath | null {
  const path = `/${LINK_PATTERN.exec(url)?.[1] ?? ''}`;
  return isAppPath(path) && !IGNORED_PATH_PATTERN.test(path) ? path : null;
}

/** True when the screen at `pathname` with `params` is the one that `route` opens. */
export function isRouteOnScreen(route: string, pathname: string, params: Record<string, unknown>): boolean {
  const [routePathname, query] = route.split('?');
  const routeParams = [...new URLSearchParams(query)];
  return routePathname === pathname && routeParams.every(([name, value]) => params[name] === value);
}
