import { Image } from 'react-native';
import { CachesDirectoryPath, copyFileRes } from 'react-native-fs';

import { SAMPLE_ASSETS } from '../sounds/sampleAssets';

/** By resource file name. Each launch copies again, because an update may change a sample. */
const copies = new Map<string, Promise<string>>();

async function copyResource(fileName: string): Promise<string> {
  const path = `${CachesDirectoryPath}/${fileName}`;
  await copyFileRes(fileName, path);
  return `file://${encodeURI(path)}`;
}

/**
 * Calls `decode` with a URI of the bundled `sampleFile`. In an Android release an
 * asset is a raw resource without a URI, which the audio library would convert
 * byte by byte on the JS thread, so it is copied to a file first.
 */
export async function decodeBundledSample<Result>(
  sampleFile: string,
  decode: (uri: string) => Promise<Result>,
): Promise<Result> {
  const asset = SAMPLE_ASSETS[sampleFile];
  if (asset === undefined) {
    throw new Error(`sampleFile "${sampleFile}" is not in SAMPLE_ASSETS`);
  }
  const { uri } = Image.resolveAssetSource(asset);
  if (uri.includes('://')) {
    return decode(uri);
  }
  const fileName = uri + sampleFile.slice(sampleFile.lastIndexOf('.'));
  const copy = copies.get(fileName) ?? copyResource(fileName);
  copies.set(fileName, copy);
  try {
    return await decode(await copy);
  } catch (cause) {
    // The system may have emptied the cache directory. The next call copies again.
    copies.delete(fileName);
    throw cause;
  }
}
