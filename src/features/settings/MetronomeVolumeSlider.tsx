import { useRef } from 'react';
import { useStore } from 'zustand';

import { Slider } from '../../components/Slider';
import { useApplication } from '../../context/ApplicationContext';
import { VOLUME_RANGE } from '../../core/beat';

/** A drag changes the value every frame; faster clicks would merge into a buzz. */
const MIN_CLICK_INTERVAL_MS = 200;

/** Plays the click at the new volume while the slider moves. */
export function MetronomeVolumeSlider() {
  const { clock, engine, settings } = useApplication();
  const volume = useStore(settings.store, state => state.metronomeVolume);
  const lastClickRef = useRef({ timeMs: -Infinity, volume });

  function playClick(): void {
    const { metronomeVolume } = settings.store.getState();
    if (metronomeVolume !== lastClickRef.current.volume) {
      lastClickRef.current = {
        timeMs: clock.getTimeMs(),
        volume: metronomeVolume,
      };
      engine.playClick();
    }
  }

  function handleChange(metronomeVolume: number): void {
    settings.update({ metronomeVolume });
    const elapsedMs = clock.getTimeMs() - lastClickRef.current.timeMs;
    if (elapsedMs >= MIN_CLICK_INTERVAL_MS) {
      playClick();
    }
  }

  return (
    <Slider
      label="Metronome volume"
      value={volume}
      range={VOLUME_RANGE}
      onChange={handleChange}
      onChangeEnd={playClick}
    />
  );
}
