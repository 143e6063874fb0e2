import { AppRegistry } from 'react-native';
import { createBrowserAudio } from './browserAudio';
import { setFontScale } from './fontScale';
import { App } from './Scratch';

export async function renderApp(
  rootElement: HTMLElement,
  query: URLSearchParams,
): Promise<void> {
  document.body.classList.toggle('system-bars', query.has('systemBars'));
  setFontScale(Number(query.get('fontScale')) || 1);
  window.preview = { audio: createBrowserAudio().monitor, setFontScale };

  AppRegistry.registerComponent('Tactus', () => () => <App />);
  AppRegistry.runApplication('Tactus', { rootTag: rootElement });
}
