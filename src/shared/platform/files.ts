import { CachesDirectoryPath, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { Asset } from 'expo-asset';
import { PixelRatio, Platform } from 'react-native';
import Share from 'react-native-share';

interface SharedFile {
  name: string;
  type: string;
  base64: string;
}

export interface Files {
  readAsset(module: number): Promise<Uint8Array | string>;
  /** False if the weaver cancels, even while the file is being written. */
  share(file: SharedFile, cancelled: () => boolean): Promise<boolean>;
  /** What Svg.toDataURL must be asked for, to give a picture this many pixels long. */
  captureLength(pixels: number): number;
}

export const files: Files = {
  async readAsset(module) {
    const { localUri } = await Asset.fromModule(module).downloadAsync();
    return readFile(decodeURIComponent(localUri!.replace('file://', '')), 'base64');
  },
  async share({ name, type, base64 }, cancelled) {
    // Android lets other apps read from the cache folder alone.
    await writeFile(`${CachesDirectoryPath}/${name}`, base64, 'base64');
    if (cancelled()) return false;
    const url = `file://${CachesDirectoryPath}/${encodeURIComponent(name)}`;
    return (await Share.open({ url, type, failOnCancel: false })).success;
  },
  // iOS takes points and draws at the screen's scale; Android takes pixels.
  captureLength: (pixels) => (Platform.OS === 'ios' ? pixels / PixelRatio.get() : pixels),
};
