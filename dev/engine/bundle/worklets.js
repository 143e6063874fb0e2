// The library runs without worklets when their import throws.
throw new Error('react-native-worklets is unavailable in Node');
