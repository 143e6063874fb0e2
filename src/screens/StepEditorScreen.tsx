import { StepEditorSheet } from '../features/sequencer/sheets/StepEditorSheet';
import type { RootScreenProps } from '../navigation/routes';

export function StepEditorScreen({ route }: RootScreenProps<'StepEditor'>) {
  return <StepEditorSheet {...route.params} />;
}
