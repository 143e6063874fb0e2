export * from './colors';
export * from './motion';
export * from './spacing';
export * from './typography';
export * from './useWindowLayout';
