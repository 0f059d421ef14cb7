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
import type { Permission, Permissions, PermissionState } from './permissions.types';

const STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

const NATIVE_NAMES: Partial<Record<Permission, NativePermission>> =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : {
        camera: PERMISSIONS.ANDROID.CAMERA,
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
        headset: PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
      };

export const permissions: Permissions = {
  async check(permission) {
    if (permission === 'notifications') return STATES[(await checkNotifications()).status];
    const name = NATIVE_NAMES[permission];
    return name ? STATES[await check(name)] : 'granted';
  },

  async request(permission) {
    if (permission === 'notifications') {
      return STATES[(await requestNotifications(['alert', 'sound'])).status];
    }
    const name = NATIVE_NAMES[permission];
    return name ? STATES[await request(name)] : 'granted';
  },

  openSettings: () => openSettings('application'),
};
