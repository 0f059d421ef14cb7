// The releases that ship types crash on Node 20.
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}
