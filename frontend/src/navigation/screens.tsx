import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { routes, type RouteName } from './routes';

export const Stack = createNativeStackNavigator();

const loaded = new Map<RouteName, ComponentType>();

export async function loadScreen(name: RouteName): Promise<void> {
  loaded.set(name, (await routes[name].load()).default);
}

/** Not `React.lazy`, whose Suspense holds every first visit back by 300 ms. */
function LazyScreen({ route }: { route: { name: string } }): ReactNode {
  const name = route.name as RouteName;
  const [Screen, setScreen] = useState(() => loaded.get(name));
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    loadScreen(name).then(() => setScreen(() => loaded.get(name)), showBoundary);
  }, [name, showBoundary]);
  return Screen ? <Screen /> : null;
}

export function screensOf(names: RouteName[]): ReactNode {
  return names.map((name) => (
    <Stack.Screen key={name} name={name} component={LazyScreen} options={routes[name].options} />
  ));
}
