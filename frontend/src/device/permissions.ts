import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  type Permission as NativePermission,
  type PermissionStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type { Permissions, PermissionState } from './permissions.types';

const STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

function nativeName(device: 'camera' | 'microphone'): NativePermission {
  const names =
    Platform.OS === 'ios'
      ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
      : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };
  return names[device];
}

export const permissions: Permissions = {
  async check(permission) {
    if (permission === 'notifications') return STATES[(await checkNotifications()).status];
    return STATES[await check(nativeName(permission))];
  },

  async request(permission) {
    if (permission === 'notifications') {
      return STATES[(await requestNotifications(['alert', 'sound'])).status];
    }
    return STATES[await request(nativeName(permission))];
  },

  openSettings: () => openSettings('application'),
};
