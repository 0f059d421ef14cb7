import Config from 'react-native-config';

/** Set in `.env` when the app is built. Anyone holding the app can read them. */
export const serverUrl: string = (Config.SERVER_URL ?? '').replace(/\/$/, '');
export const sentryDsn: string | undefined = Config.SENTRY_DSN;
