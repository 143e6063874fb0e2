import { LegalPage } from '../features/settings/LegalPage';
import type { RootScreenProps } from '../navigation/routes';

export function LegalScreen({ route }: RootScreenProps<'Legal'>) {
  return <LegalPage {...route.params} />;
}
