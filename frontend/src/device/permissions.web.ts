import type { Permissions, PermissionState } from './permissions.types';

const STATES = { granted: 'granted', prompt: 'askable', denied: 'blocked' } as const;

/** A browser prompts only when a device is opened, so open it and let it go at once. */
async function tryDevice(device: 'camera' | 'microphone'): Promise<PermissionState> {
  try {
    const kind = device === 'camera' ? 'video' : 'audio';
    const stream = await navigator.mediaDevices.getUserMedia({ [kind]: true });
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch (error) {
    return (error as Error).name === 'NotAllowedError' ? 'blocked' : 'unavailable';
  }
}

// A closed page cannot wake itself, and we use no push service: hence no notifications here.
export const permissions: Permissions = {
  async check(permission) {
    if (permission === 'notifications') return 'unavailable';
    if (permission === 'headset') return 'granted';
    return STATES[(await navigator.permissions.query({ name: permission })).state];
  },

  request: (permission) =>
    permission === 'camera' || permission === 'microphone'
      ? tryDevice(permission)
      : permissions.check(permission),

  openSettings: null,
};
