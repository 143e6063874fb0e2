import { useEffect, useRef, useState } from 'react';

import { getVoiceMix } from '../../audio/mixLevels';
import { useStableCallback } from '../../components/useStableCallback';
import { useApplication } from '../../context/ApplicationContext';
import type { DrumVoiceId } from '../../core/soundIds';
import { createTask } from '../../core/task';
import { type AudioSource, getFrameCount } from '../../samples/audioSource';
import { createMonoSource } from '../../samples/downmix';
import {
  getCutRange,
  type SampleCut,
  writeCutFrames,
} from '../../samples/padFrames';

/** The path of the playhead. */
export interface PlayheadMotion {
  fromFrame: number;
  toFrame: number;
  durationMs: number;
}

export interface Audition {
  /** Set while something plays. */
  playheadMotion: PlayheadMotion | undefined;
  /** Ends what is playing, and plays `cut` of `source` as the pad would. */
  play(source: AudioSource, cut: SampleCut): void;
  stop(): void;
}

/** Plays audio that need not be on the pad yet. It ends when the component unmounts. */
export function useAudition(voice: DrumVoiceId): Audition {
  const { clock, editor, engine } = useApplication();
  const [playheadMotion, setPlayheadMotion] = useState<PlayheadMotion>();
  const controllerRef = useRef<AbortController>(undefined);

  const stop = useStableCallback(() => {
    controllerRef.current?.abort();
    setPlayheadMotion(undefined);
  });
  useEffect(() => stop, [stop]);

  async function playCut(
    source: AudioSource,
    cut: SampleCut,
    signal: AbortSignal,
  ) {
    const range = getCutRange(cut, source.frameCount);
    const frames = new Float32Array(getFrameCount(range));
    const task = createTask({ clock, signal });
    await writeCutFrames(createMonoSource(source, task), cut, frames, task);
    if (signal.aborted) {
      return;
    }
    const note = engine.playFrames(frames, source.sampleRate, voice);
    const { tuneSemitones } = getVoiceMix(editor.getBeat(), voice);
    const framesPerMs = (source.sampleRate * 2 ** (tuneSemitones / 12)) / 1000;
    const durationMs = frames.length / framesPerMs;
    const cancelTimer = clock.setTimer(
      () => setPlayheadMotion(undefined),
      durationMs,
    );
    signal.addEventListener('abort', () => {
      note.release();
      cancelTimer();
    });
    setPlayheadMotion({
      fromFrame: cut.reversed ? range.endFrame : range.startFrame,
      toFrame: cut.reversed ? range.startFrame : range.endFrame,
      durationMs,
    });
  }

  return {
    playheadMotion,
    stop,
    play(source, cut) {
      stop();
      controllerRef.current = new AbortController();
      // A rejection is a cancellation, or a read that keeping the audio reports too.
      playCut(source, cut, controllerRef.current.signal).catch(() => undefined);
    },
  };
}
