import { Dimensions } from 'react-native';

let currentFontScale = 1;

// react-native-web reports a font scale of 1 after every resize. This listener
// is registered before the app's, so they all read the corrected value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = currentFontScale;
});

/**
 * Simulates the system text size, where 1.3 is 130 %. Unlike a phone, it also
 * scales text that sets `allowFontScaling` or `maxFontSizeMultiplier`.
 */
export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
  // The first read resets the scale, so it must precede the event.
  Dimensions.get('window');
  visualViewport?.dispatchEvent(new Event('resize'));
}
