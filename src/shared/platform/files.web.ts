import { Asset } from 'expo-asset';
import type { Files } from './files';

export const files: Files = {
  async readAsset(module) {
    const response = await fetch(Asset.fromModule(module).uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  async share({ name, type, base64 }) {
    const link = document.createElement('a');
    link.href = `data:${type};base64,${base64}`;
    link.download = name;
    link.click();
    return true;
  },
  captureLength: (pixels) => pixels,
};
