import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { serverUrl } from '../device/config';
import { tabFor } from './audience';
import { FIRST_SCREEN, routes, type RouteName } from './routes';
import type { Audience } from './types';

// Addresses name one screen and not the stacks around it, since a screen can be in any tab.
const config = {
  screens: Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path])),
};

interface Screen {
  name: RouteName;
  params?: object;
}

/** A link that needs a sign-in, kept until there is one. */
let awaited: Screen | undefined;
let launchLinkUsed = false;

const stackOf = (first: string, last: InitialState['routes'][number]) =>
  first === last.name ? { routes: [last] } : { index: 1, routes: [{ name: first }, last] };

function stateShowing(screen: Screen, audience: Audience) {
  const tab = tabFor(audience, routes[screen.name].tab);
  if (!tab) return stackOf(FIRST_SCREEN[audience], screen);
  const tabs = { routes: [{ name: `${tab}Tab`, state: stackOf(tab, screen) }] };
  return { routes: [{ name: 'Tabs', state: tabs }] };
}

export function takeAwaitedState(audience: Audience): InitialState | undefined {
  const screen = awaited;
  if (!screen || audience === 'visitor') return undefined;
  awaited = undefined;
  return routes[screen.name].who.includes(audience) ? stateShowing(screen, audience) : undefined;
}

export function linkingFor(audience: Audience): LinkingOptions<ParamListBase> {
  return {
    prefixes: ['respite://', serverUrl],
    // The navigator is mounted again at each sign-in and sign-out, and would reopen the link.
    async getInitialURL() {
      if (launchLinkUsed) return null;
      launchLinkUsed = true;
      return Linking.getInitialURL();
    },
    getStateFromPath(path) {
      const found = getStateFromPath(path, config)?.routes[0];
      if (!found) return undefined;
      const screen = { name: found.name as RouteName, params: found.params };
      if (routes[screen.name].who.includes(audience))
        return stateShowing(screen, audience) as never;
      if (audience !== 'visitor') return undefined;
      awaited = screen;
      return stateShowing({ name: 'SignIn' }, audience) as never;
    },
    getPathFromState(state) {
      const { name = '', params } = findFocusedRoute(state) ?? {};
      // A tab that has not been opened yet stands for its first screen.
      const screen = name in routes ? { name, params } : { name: name.replace(/Tab$/, '') };
      return screen.name in routes ? getPathFromState({ routes: [screen] }, config) : '/';
    },
  };
}
