import type { Keychain } from './keychain.types';

const KEY = 'respite.tokens';

// After a sign-out in another tab, this one must not keep, or send, that person's data.
window.addEventListener('storage', ({ key, newValue }) => {
  if (key === KEY && newValue === null) window.location.reload();
});

/** Read afresh each time, since another tab may have renewed the tokens. */
export const keychain: Keychain = {
  load: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  save: async ({ accessToken, refreshToken }) =>
    localStorage.setItem(KEY, JSON.stringify({ accessToken, refreshToken })),
  clear: async () => localStorage.removeItem(KEY),
};
