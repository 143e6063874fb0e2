import { convertToFormat1 } from '../../../../dev/testing/format1Beats';
import { createTestBeat } from '../../../../dev/testing/testBeats';
import { findTrack } from '../../beat';
import { setTrackEffect } from '../effects';
import { parseBeat } from '../../formats/parseBeat';
import {
  DEFAULT_VOICE_MIX,
  resetVoiceMix,
  updateVoiceMix,
} from '../trackEdits';

const BEAT = createTestBeat([{ index: 0, voice: 36 }]);

describe('a track effect', () => {
  it('is rounded and kept within its range', () => {
    const beat = setTrackEffect(
      setTrackEffect(BEAT, 'bass', 'tone', -140),
      'bass',
      'reverb',
      20.4,
    );
    expect(findTrack(beat, 'bass')).toMatchObject({ tone: -100, reverb: 20 });
  });

  it('is not stored at zero', () => {
    const panned = setTrackEffect(BEAT, 'bass', 'pan', 30);
    expect(setTrackEffect(panned, 'bass', 'pan', -0.2)).toStrictEqual(BEAT);
  });
});

describe('a drum’s mix', () => {
  const muted = updateVoiceMix(BEAT, 'kick', { muted: true });

  it('leaves the beat as it was after mute and unmute', () => {
    expect(updateVoiceMix(muted, 'kick', { muted: false })).toStrictEqual(BEAT);
  });

  it('leaves the beat as it was after a reset', () => {
    expect(resetVoiceMix(muted, 'kick')).toStrictEqual(BEAT);
  });

  it('stores only the values that differ from the defaults', () => {
    const beat = updateVoiceMix(
      BEAT,
      'hatClosed',
      { volume: 150, pan: -25 },
      { volume: 100, pan: -25 },
    );
    expect(findTrack(beat, 'drums')?.voiceMixes).toStrictEqual({
      hatClosed: { volume: 150 },
    });
  });
});

it('leaves a stored beat equal after mute and unmute, also if it spelled out the defaults', () => {
  const stored = convertToFormat1(createTestBeat());
  stored.tracks[0].voiceMixes = {
    kick: { volume: 70, muted: false, pan: 0, tuneSemitones: 0 },
    snare: { muted: false },
  };
  const { beat } = parseBeat(stored);
  const defaults = { ...DEFAULT_VOICE_MIX, pan: 0 };
  const toggleMute = (edited, voice) =>
    [true, false].reduce(
      (result, muted) => updateVoiceMix(result, voice, { muted }, defaults),
      edited,
    );
  expect(['kick', 'snare'].reduce(toggleMute, beat)).toEqual(beat);
});
