interface State {
  isConnected: boolean | null;
  isInternetReachable: boolean | null;
}

let state: State = { isConnected: true, isInternetReachable: null };
const listeners = new Set<(state: State) => void>();

export function setNetwork(next: State): void {
  state = next;
  listeners.forEach((listener) => listener(state));
}

export default {
  configure: jest.fn(),
  addEventListener(listener: (state: State) => void) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
