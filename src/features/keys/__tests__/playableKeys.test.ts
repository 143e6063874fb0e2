import type { ScaleLock } from '../../../core/harmony/scales';
import { layoutKeys } from '../keyboardLayout';
import { createPlayableKeys } from '../playableKeys';

function createKeys(scaleLock?: ScaleLock) {
  const frames = layoutKeys(
    { lowestNote: 48, rowCount: 2, octavesPerRow: 1 },
    { width: 320, height: 400 },
  );
  return createPlayableKeys(frames, scaleLock);
}

describe('createPlayableKeys', () => {
  it('maps one octave onto the C minor pentatonic scale', () => {
    const keys = createKeys({ root: 0, scale: 'pentatonic' }).slice(0, 13);
    expect(keys.map(key => key.soundId)).toEqual([
      48, 48, 51, 51, 51, 53, 53, 55, 55, 58, 58, 58, 60,
    ]);
  });

  it('highlights the key that sounds instead of the touched one', () => {
    expect(createKeys({ root: 0, scale: 'major' })[1]).toMatchObject({
      midiNote: 49,
      highlightedId: 48,
    });
  });

  it('highlights the touched key when its note lies below the keyboard', () => {
    expect(createKeys({ root: 2, scale: 'major' })[0]).toMatchObject({
      soundId: 47,
      highlightedId: 48,
    });
  });

  it('marks only the top C of the lower row as a duplicate', () => {
    expect(createKeys().filter(key => key.isDuplicate)).toMatchObject([
      { midiNote: 60, rowIndex: 0 },
    ]);
  });
});
