import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  useRoute,
  type ParamListBase,
} from '@react-navigation/native';
import { store } from '../store';
import { audienceOf, tabFor } from './audience';
import { routes, type Params, type RouteName } from './routes';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

export interface Destination {
  name: RouteName;
  params?: object;
}

type Target<Name extends RouteName> = undefined extends Params[Name]
  ? [name: Name, params?: Params[Name]]
  : [name: Name, params: Params[Name]];

function tabsAreShowing(): boolean {
  return navigationRef.getRootState()?.routes.at(-1)?.name === 'Tabs';
}

/** Opens any screen from anywhere, inside a component or not. */
export function navigate<Name extends RouteName>(...[name, params]: Target<Name>): void {
  open({ name, params });
}

export function open({ name, params }: Destination): void {
  if (!navigationRef.isReady()) return;
  const tab = tabFor(audienceOf(store.getState()), routes[name].tab);
  if (!tab || (tab !== name && tabsAreShowing())) {
    return navigationRef.dispatch(CommonActions.navigate(name, params));
  }
  const screen = { screen: name, params, initial: false, pop: true };
  navigationRef.dispatch(
    CommonActions.navigate('Tabs', { screen: `${tab}Tab`, params: screen }, { pop: true }),
  );
}

/** Like `navigate`, but Back does not return to the present screen. */
export function replace<Name extends RouteName>(...[name, params]: Target<Name>): void {
  const { tab } = routes[name];
  if (tab !== name && Boolean(tab) === tabsAreShowing()) {
    return navigationRef.dispatch(StackActions.replace(name, params));
  }
  goBack();
  open({ name, params });
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

export function useParams<Name extends RouteName>(): Params[Name] {
  return useRoute().params as Params[Name];
}
