import { strFromU8, strToU8 } from 'fflate';

export function bytesToBase64(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, true));
}

export function base64ToBytes(base64: string): Uint8Array {
  return strToU8(atob(base64), true);
}
