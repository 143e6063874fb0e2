import { createCodecAdapter } from './codecAdapter';
import NativeCodec from './specs/NativeCodec';

export const codec = createCodecAdapter(NativeCodec);
