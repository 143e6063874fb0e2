// The library's index also imports React components, which Node cannot load.
export { default as AudioBuffer } from 'react-native-audio-api/src/core/AudioBuffer';
export { default as AudioContext } from 'react-native-audio-api/src/core/AudioContext';
export { decodeAudioData } from 'react-native-audio-api/src/core/AudioDecoder';
export { getAudioDuration } from 'react-native-audio-api/src/core/AudioFileUtils';
export { default as DelayNode } from 'react-native-audio-api/src/core/DelayNode';
export { default as GainNode } from 'react-native-audio-api/src/core/GainNode';
export { default as OfflineAudioContext } from 'react-native-audio-api/src/core/OfflineAudioContext';
