import { getTrackName, INSTRUMENTS, KITS, PRESETS } from '../catalog';
import { getWaveformPeaks } from '../waveformPeaks';

it('offers Core Drums and Bass without Pro', () => {
  const freeNames = [...Object.values(KITS), ...Object.values(INSTRUMENTS)]
    .filter(sound => !sound.proOnly)
    .map(sound => sound.name);
  expect(freeNames).toEqual(['Core Drums', 'Bass']);
});

it('names a track after its instrument', () => {
  expect(getTrackName('drums')).toBe('Drums');
  expect(getTrackName('epiano')).toBe('E-Piano');
});

describe.each(Object.values(KITS))('$name', kit => {
  const voices = Object.values(kit.voices);

  it('has 16 distinct labels of at most 9 characters', () => {
    const labels = voices.map(voice => voice.label);
    expect(new Set(labels).size).toBe(16);
    expect(labels.filter(label => label.length > 9)).toEqual([]);
  });

  it('centers the kicks and snares and pans the other voices', () => {
    const centeredIds = voices
      .filter(({ pan }) => pan === 0)
      .map(({ id }) => id);
    expect(centeredIds).toEqual(['kick', 'kickAlt', 'snare', 'snareAlt']);
  });

  it('has 24 normalized waveform peaks for every voice', () => {
    for (const voice of voices) {
      const peaks = getWaveformPeaks(kit.id, voice.id);
      expect(peaks).toHaveLength(24);
      expect(Math.max(...peaks)).toBe(1);
    }
  });
});

it.each(Object.values(PRESETS))(
  'shifts no $name note from 24 to 96 by more than 3 semitones',
  ({ sampleMap }) => {
    for (let midiNote = 24; midiNote <= 96; midiNote += 1) {
      const shifts = sampleMap.map(({ rootNote }) =>
        Math.abs(rootNote - midiNote),
      );
      expect(Math.min(...shifts)).toBeLessThanOrEqual(3);
    }
  },
);
