import { useCallback, useEffect, useState } from 'react';

import { useApplication } from '../../context/ApplicationContext';
import type { Beat } from '../../core/beat';
import { getLibraryFailure } from '../../library/libraryError';

interface SavedBeatState {
  beat?: Beat;
  failure?: 'unreadableBeat' | 'storageFailed';
}

/** Both `beat` and `failure` are undefined while the beat is being read. */
export function useSavedBeat(
  beatId: string,
): SavedBeatState & { readBeat(): void } {
  const { library } = useApplication();
  const [state, setState] = useState<SavedBeatState>({});

  const readBeat = useCallback(() => {
    setState({});
    library.readBeat(beatId).then(
      beat => setState({ beat }),
      error => {
        const isUnreadable = getLibraryFailure(error) === 'unreadableBeat';
        setState({
          failure: isUnreadable ? 'unreadableBeat' : 'storageFailed',
        });
      },
    );
  }, [library, beatId]);

  useEffect(readBeat, [readBeat]);
  return { ...state, readBeat };
}
