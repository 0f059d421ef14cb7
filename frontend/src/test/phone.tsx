import type { User } from '@respite/core/accounts/user';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppState, Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmHost } from '../components/confirm';
import { ToastHost } from '../components/toast';
import { keychain } from '../device/keychain';
import { queryClient } from '../services/queryClient';
import { wipeUserData } from '../services/userData';
import { store } from '../store';
import { signedIn } from '../store/account';

// A cache's clean-up timers would keep Jest running.
const { queries, mutations, ...defaults } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaults,
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await wipeUserData();
  await keychain.clear();
});

/** Starts the whole app, as tapping its icon or `link` would. */
export async function launchApp(link?: string): Promise<void> {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  const { App } = await import('../App');
  await render(<App />);
}

/** Shows one part with what the app provides around it, but for navigation. */
export async function renderPart(part: ReactElement, user?: User): Promise<void> {
  if (user) store.dispatch(signedIn(user));
  await render(
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          {part}
          <ConfirmHost />
          <ToastHost />
        </SafeAreaProvider>
      </QueryClientProvider>
    </Provider>,
  );
}

/** React Native's own Jest doubles never call their listeners. This makes one that does. */
function emitterOver<Event>(addEventListener: unknown, name: string) {
  const listeners = new Set<(event: Event) => void>();
  (addEventListener as jest.Mock).mockImplementation((type, listener) => {
    if (type === name) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event: Event) => act(async () => [...listeners].forEach((listener) => listener(event)));
}

const emitLink = emitterOver<{ url: string }>(Linking.addEventListener, 'url');
const emitAppState = emitterOver<string>(AppState.addEventListener, 'change');
Object.assign(AppState, { currentState: 'active' });

/** A link tapped while the app is running. */
export const openLink = (url: string): Promise<void> => emitLink({ url });

export async function setAppState(currentState: 'active' | 'background'): Promise<void> {
  Object.assign(AppState, { currentState });
  await emitAppState(currentState);
  // React Query began listening before the emitter above was in place.
  await act(async () => focusManager.setFocused(currentState === 'active'));
}
