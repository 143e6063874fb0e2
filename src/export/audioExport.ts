import { createSampleCache } from '../audio/sampleCache';
import { loadBankForNotes } from '../audio/soundBank';
import { type Beat, getNotes } from '../core/beat';
import type { ExportEnvironment } from './exportEnvironment';
import { createExportNotes } from './exportNotes';
import {
  type ExportRequest,
  getLoopFrameCount,
  listAudibleTracks,
} from './exportPlan';
import { createConstantGain, createLimiterGain, getSafeGain } from './limiter';
import { createMixdown, type Mixdown } from './mixdown';
import { createSignal, measureBlockPeaks, measureSummingPeak } from './signal';
import { writeWav } from './wav';

function isRandom(beat: Beat): boolean {
  return (
    beat.humanize ||
    getNotes(beat.sections[0], 'drums').some(
      note => note.probability !== undefined,
    )
  );
}

/** The period is what gets rendered: one loop if all are equal, else the whole file. */
async function preparePeriod(
  request: ExportRequest,
  { audio, task }: ExportEnvironment,
) {
  const { beat, loops } = request;
  const loopCount = isRandom(beat) ? loops : 1;
  const notes = await createExportNotes(request, loopCount, task);
  const events = notes.map(note => note.event);
  const bank = await loadBankForNotes(createSampleCache(audio), beat, events);
  return {
    notes,
    source: { beat, bank },
    frameCount: loopCount * getLoopFrameCount(beat),
    repeatCount: loops / loopCount,
  };
}

/** Writes the limited mix. */
export async function exportMix(
  request: ExportRequest,
  environment: ExportEnvironment,
): Promise<void> {
  const { audio, task, openFile } = environment;
  const { notes, source, frameCount, repeatCount } = await preparePeriod(
    request,
    environment,
  );
  const signal = createSignal(2, frameCount);
  const mixdown = await createMixdown(source, notes, signal, task);
  task.setTotalWork(mixdown.work + frameCount * (1 + repeatCount));

  await mixdown.render(audio);
  const gains = createLimiterGain(await measureBlockPeaks(signal, task));
  await writeWav({ signal, gains, repeatCount }, openFile(0), task);
}

/** Writes one file a track, unlimited, with one gain at which neither a stem nor their sum clips. */
export async function exportStems(
  request: ExportRequest,
  environment: ExportEnvironment,
): Promise<void> {
  const { audio, task, openFile } = environment;
  const { notes, source, frameCount, repeatCount } = await preparePeriod(
    request,
    environment,
  );
  const stems: Mixdown[] = [];
  for (const kind of listAudibleTracks(request.beat)) {
    const trackNotes = notes.filter(({ event }) => event.trackKind === kind);
    // Instruments are not panned, and one channel halves their memory.
    const signal = createSignal(kind === 'drums' ? 2 : 1, frameCount);
    stems.push(await createMixdown(source, trackNotes, signal, task));
  }
  task.setTotalWork(
    stems.reduce((work, stem) => work + stem.work, 0) +
      stems.length * frameCount * (1 + repeatCount),
  );

  for (const stem of stems) {
    await stem.render(audio);
  }
  const signals = stems.map(stem => stem.signal);
  const gain = getSafeGain(await measureSummingPeak(signals, task));
  const gains = createConstantGain(gain, frameCount);
  for (const [fileIndex, signal] of signals.entries()) {
    await writeWav({ signal, gains, repeatCount }, openFile(fileIndex), task);
  }
}
