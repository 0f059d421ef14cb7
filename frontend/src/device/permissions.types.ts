/** Without `headset`, Android keeps a call off Bluetooth. Nothing else asks for it. */
export type Permission = 'camera' | 'microphone' | 'headset' | 'notifications';

/** `askable` can still show a prompt; `blocked` can only be changed in the settings. */
export type PermissionState = 'granted' | 'askable' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Never prompts. Android answers `askable` even when blocked: only `request` tells them apart. */
  check: (permission: Permission) => Promise<PermissionState>;
  /** Prompts, unless the person has already decided. */
  request: (permission: Permission) => Promise<PermissionState>;
  /** Opens the app's page in the phone's settings. A web page may not, so there it is `null`. */
  openSettings: (() => Promise<void>) | null;
}
