import { Sequencer } from '../features/sequencer/Sequencer';

export function SequencerScreen() {
  return <Sequencer />;
}
