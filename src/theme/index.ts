export * from './colors';
export * from './motion';
export * from './spacing';
export * from './typography';
export * from './useFontScale';
export * from './useWindowLayout';
