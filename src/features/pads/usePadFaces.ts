import isEqual from 'fast-deep-equal';
import { useRef } from 'react';
import { useStore } from 'zustand';

import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { PAD_VOICES } from '../../core/soundIds';
import { getPadFace, type PadFace } from './padFaces';

/** In the order of `PAD_VOICES`. An edit that changes no face causes no render. */
export function usePadFaces(): readonly PadFace[] {
  const bank = useStore(
    useApplication().engine.soundStore,
    state => state.bank,
  );
  const facesRef = useRef<readonly PadFace[]>([]);
  return useBeat(beat => {
    const faces = PAD_VOICES.map(voice => getPadFace(beat, bank, voice));
    if (!isEqual(faces, facesRef.current)) {
      facesRef.current = faces;
    }
    return facesRef.current;
  });
}
