// The parts of react-native that the library's core classes import.
export const Platform = { OS: 'ios' };
export const Image = {};
export const NativeModules = {};
export const TurboModuleRegistry = { get: () => ({}) };
