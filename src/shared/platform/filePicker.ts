import { File } from 'expo-file-system';

export interface PickedFile {
  /** In bytes. Android gives 0 where the file's provider does not say. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** Null if the weaver cancels. Any type can be picked: neither system knows .tdd. */
export async function pickFile(): Promise<PickedFile | null> {
  return (await File.pickFileAsync({ mimeTypes: ['*/*'] })).result;
}
