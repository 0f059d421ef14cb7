import type { openPhoneApp as phone } from './phoneApp';

export const openPhoneApp: typeof phone = (path) => window.location.assign(`respite://${path}`);
