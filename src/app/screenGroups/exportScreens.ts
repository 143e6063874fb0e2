import { ExportScreen } from '../../screens/ExportScreen';
import type { ScreenDefinition } from './screenDefinition';

export const EXPORT_SCREENS: ScreenDefinition[] = [
  { name: 'Export', component: ExportScreen, presentation: 'sheet' },
];
