import { Image } from 'react-native';
import { decodeAudioData } from 'react-native-audio-api';
import { copyFileRes } from 'react-native-fs';

import { audio } from '../audio';

jest.mock('react-native', () => ({ Image: { resolveAssetSource: jest.fn() } }));
jest.mock('react-native-audio-api', () => ({
  AudioContext: class {},
  decodeAudioData: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFileRes: jest.fn(),
}));
jest.mock('../../sounds/sampleAssets', () => ({
  SAMPLE_ASSETS: { 'kick.wav': 1, 'note.flac': 2 },
}));

beforeEach(() => jest.resetAllMocks());

it.each(['file:///Tactus.app/kick.wav', 'http://localhost:8081/kick.wav'])(
  'decodes the asset at %s in place',
  async uri => {
    Image.resolveAssetSource.mockReturnValue({ uri });
    await audio.decodeSample('kick.wav');
    expect(decodeAudioData).toHaveBeenCalledWith(uri);
  },
);

describe('in an Android release', () => {
  const useResource = uri => Image.resolveAssetSource.mockReturnValue({ uri });

  it('copies the resource to a file and decodes it by path', async () => {
    useResource('assets_note');
    await audio.decodeSample('note.flac');
    expect(copyFileRes).toHaveBeenCalledWith(
      'assets_note.flac',
      '/cache/assets_note.flac',
    );
    expect(decodeAudioData).toHaveBeenCalledWith(
      'file:///cache/assets_note.flac',
    );
  });

  it('copies a resource once', async () => {
    useResource('assets_first');
    await Promise.all(['kick.wav', 'kick.wav'].map(audio.decodeSample));
    expect(copyFileRes).toHaveBeenCalledTimes(1);
  });

  it('copies a resource again after its copy failed to decode', async () => {
    useResource('assets_second');
    decodeAudioData.mockRejectedValueOnce(new Error('No such file'));
    await expect(audio.decodeSample('kick.wav')).rejects.toThrow('No such');
    await audio.decodeSample('kick.wav');
    expect(copyFileRes).toHaveBeenCalledTimes(2);
  });
});
