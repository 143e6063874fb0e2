import { useNavigation } from '@react-navigation/native';

import { useApplication } from '../../context/ApplicationContext';
import type { BarCount } from '../../core/beat';
import { setSectionBars } from '../../core/edits/sectionEdits';
import { useSectionLock } from './useSectionLock';

/** Changes the selected section's length. Shortening asks first. */
export function useSectionLength() {
  const { editor } = useApplication();
  const navigation = useNavigation();
  const { isLocked, runUnlocked } = useSectionLock();

  function changeLength(bars: BarCount): void {
    const { id: sectionId, bars: currentBars } = editor.getSection();
    if (bars >= currentBars) {
      editor.apply(beat => setSectionBars(beat, sectionId, bars));
    } else {
      runUnlocked(() =>
        navigation.navigate('ShortenSection', { sectionId, bars }),
      );
    }
  }

  return { isLocked, changeLength };
}
