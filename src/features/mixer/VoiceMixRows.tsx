import { useBeat } from '../../context/useBeat';
import { DRUM_VOLUME_RANGE, PAN_RANGE, TUNE_RANGE } from '../../core/beat';
import { formatSignedNumber } from '../../core/text/signedNumber';
import type { DrumVoiceId } from '../../core/soundIds';
import { getPadLabel } from '../../sounds/padLabel';
import { formatPan } from './effectText';
import { MixSlider } from './MixSlider';
import { useVoiceMix } from './useVoiceMix';

/** A drum's volume, pan and tune, as rows of a sheet. Each change plays the drum. */
export function VoiceMixRows({ voice }: { voice: DrumVoiceId }) {
  const label = useBeat(beat => getPadLabel(beat, voice));
  const { mix, changeMix } = useVoiceMix(voice);
  return (
    <>
      <MixSlider
        rowLabel="Volume"
        label={`${label} volume`}
        value={mix.volume}
        range={DRUM_VOLUME_RANGE}
        onChange={(volume, group) => changeMix({ volume }, group)}
      />
      <MixSlider
        rowLabel="Pan"
        label={`${label} pan`}
        value={mix.pan}
        range={PAN_RANGE}
        onChange={(pan, group) => changeMix({ pan }, group)}
        formatValue={formatPan}
      />
      <MixSlider
        rowLabel="Tune"
        label={`${label} tune in semitones`}
        value={mix.tuneSemitones}
        range={TUNE_RANGE}
        increment={1}
        onChange={(tuneSemitones, group) => changeMix({ tuneSemitones }, group)}
        formatValue={formatSignedNumber}
      />
    </>
  );
}
