import { createContext, useContext } from 'react';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  foreground: '#000000',
  textSecondary: '#666666',
  /** Below 4.5:1 contrast, so it never carries information. */
  disabled: '#A6A6A6',
  border: '#D4D4D4',
  divider: '#E6E6E6',
  surface: '#F4F4F4',
  recording: '#D92B1C',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#000000',
  foreground: '#FFFFFF',
  textSecondary: '#999999',
  disabled: '#595959',
  border: '#333333',
  divider: '#1F1F1F',
  surface: '#111111',
  recording: '#FF5242',
};

/** The root reads the system's scheme once and provides it, so all components change together. */
export const DarkModeContext = createContext(false);

export function useIsDarkMode(): boolean {
  return useContext(DarkModeContext);
}

export function getColors(isDarkMode: boolean): Colors {
  return isDarkMode ? DARK_COLORS : LIGHT_COLORS;
}

export function useColors(): Colors {
  return getColors(useIsDarkMode());
}
