import { File } from 'expo-file-system';
import { Image } from 'expo-image';

/** Resolves with the bytes that the image cache holds for `url`, or with undefined. */
export async function readCachedImage(url: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const path = await Image.getCachePathAsync(url);
  return path ? new File(`file://${path}`).bytes() : undefined;
}
