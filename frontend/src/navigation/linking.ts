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
import { store } from '../store';
import { audienceOf, tabFor } from './audience';
import { open, type Destination } from './navigate';
import { FIRST_SCREEN, routes, type RouteName } from './routes';
import type { Audience } from './types';

const prefixes = ['respite://', serverUrl];

// An address names one screen and not the stacks around it, since a screen can be in any tab.
const config = {
  screens: Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path])),
};

/** Kept for the next navigator: a link that needs a sign-in, or a sign-out. */
let awaited: Destination | undefined;
let launched = false;

/** Android can close the app's window and keep its JavaScript. The next window has its own link. */
export function forgetLaunch(): void {
  launched = false;
}

export function openAfterSwitch(destination: Destination): void {
  awaited = destination;
}

function destinationOf(path: string, audience: Audience): Destination | undefined {
  const found = getStateFromPath(path, config)?.routes[0];
  if (!found) return undefined;
  const destination = { name: found.name as RouteName, params: found.params };
  if (routes[destination.name].who.includes(audience)) return destination;
  if (audience !== 'visitor') return undefined;
  awaited = destination;
  return { name: 'SignIn' };
}

/** Opens a path such as `appointments/42` over whatever is showing, so that a call is not cut. */
export function openPath(path: string): void {
  const destination = destinationOf(path, audienceOf(store.getState()));
  if (destination) open(destination);
}

const stackOf = (first: string, last: Destination) =>
  first === last.name ? { routes: [last] } : { index: 1, routes: [{ name: first }, last] };

function stateShowing(destination: Destination, audience: Audience) {
  const tab = tabFor(audience, routes[destination.name].tab);
  if (!tab) return stackOf(FIRST_SCREEN[audience], destination);
  const tabs = { routes: [{ name: `${tab}Tab`, state: stackOf(tab, destination) }] };
  return { routes: [{ name: 'Tabs', state: tabs }] };
}

/** Where a navigator starts. The first is left to the link that launched the app. */
function startOf(audience: Audience): InitialState | undefined {
  const destination = awaited;
  if (audience !== 'newcomer') awaited = undefined;
  if (destination && routes[destination.name].who.includes(audience))
    return stateShowing(destination, audience);
  if (!launched) return undefined;
  const expired = store.getState().account.standing === 'expired';
  return expired
    ? stateShowing({ name: 'SignIn' }, audience)
    : { routes: [{ name: FIRST_SCREEN[audience] }] };
}

interface Links {
  linking: LinkingOptions<ParamListBase>;
  initialState: InitialState | undefined;
  onReady: () => void;
}

export function linksFor(audience: Audience): Links {
  const initialState = startOf(audience);
  // A later navigator also reads the address that the last one left behind, which is no link.
  let stale = launched;
  return {
    initialState,
    onReady() {
      launched = true;
      stale = false;
    },
    linking: {
      prefixes,
      // The default gives up after 150 ms, which loses the link on a slow cold start.
      getInitialURL: () => (stale ? null : Linking.getInitialURL()),
      subscribe() {
        const links = Linking.addEventListener('url', ({ url }) => {
          const prefix = prefixes.find((each) => url.startsWith(each));
          if (prefix) openPath(url.slice(prefix.length));
        });
        return () => links.remove();
      },
      getStateFromPath(path) {
        const destination = stale ? undefined : destinationOf(path, audience);
        return destination && (stateShowing(destination, audience) as never);
      },
      getPathFromState(state) {
        const { name = '', params } = findFocusedRoute(state) ?? {};
        // A tab that has not been opened yet stands for its first screen.
        const screen = name in routes ? { name, params } : { name: name.replace(/Tab$/, '') };
        return screen.name in routes ? getPathFromState({ routes: [screen] }, config) : '/';
      },
    },
  };
}
