import { AccessibilityInfo, AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { App } from '../../src/app/App';
import { setFontScale } from './fontScale';
import { createPreviewServices } from './previewServices';
import { parseScenario } from './scenarios';

export async function renderApp(
  rootElement: HTMLElement,
  query: URLSearchParams,
): Promise<void> {
  const scenario = parseScenario(query.getAll('scenario').join(','));
  const { services, controls } = await createPreviewServices(scenario);
  window.preview = { ...controls, setFontScale };

  document.body.classList.toggle('system-bars', query.has('systemBars'));
  setFontScale(Number(query.get('fontScale')) || 1);
  // A browser cannot detect a screen reader, so react-native-web always reports one.
  AccessibilityInfo.isScreenReaderEnabled = async () =>
    scenario.hasScreenReader ?? false;

  AppRegistry.registerComponent(appName, () => () => (
    <App services={services} />
  ));
  AppRegistry.runApplication(appName, { rootTag: rootElement });
}
