import { BeatActionsScreen } from '../../screens/BeatActionsScreen';
import { DeleteBeatScreen } from '../../screens/DeleteBeatScreen';
import { LegalScreen } from '../../screens/LegalScreen';
import { LibraryScreen } from '../../screens/LibraryScreen';
import { RenameBeatScreen } from '../../screens/RenameBeatScreen';
import { SaveScreen } from '../../screens/SaveScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { UnsavedChangesScreen } from '../../screens/UnsavedChangesScreen';
import type { ScreenDefinition } from './screenDefinition';

export const LIBRARY_SCREENS: ScreenDefinition[] = [
  { name: 'Library', component: LibraryScreen, presentation: 'page' },
  { name: 'Save', component: SaveScreen, presentation: 'sheet' },
  { name: 'BeatActions', component: BeatActionsScreen, presentation: 'sheet' },
  { name: 'RenameBeat', component: RenameBeatScreen, presentation: 'sheet' },
  { name: 'DeleteBeat', component: DeleteBeatScreen, presentation: 'sheet' },
  {
    name: 'UnsavedChanges',
    component: UnsavedChangesScreen,
    presentation: 'sheet',
  },
  { name: 'Settings', component: SettingsScreen, presentation: 'page' },
  // A modal, because it also opens above the Paywall, which is one.
  { name: 'Legal', component: LegalScreen, presentation: 'modal' },
];
