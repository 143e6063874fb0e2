import { getText } from '../../core/binaryFile';
import type { AudioHeader, GaplessInfo } from './audioHeader';

const MPEG_1 = 3;
const LAYER_3 = 1;
const MONO_MODE = 3;
/** By the header's version field: MPEG 2.5, reserved, MPEG 2 and MPEG 1. */
const SAMPLE_RATES = [
  [11025, 12000, 8000],
  [],
  [22050, 24000, 16000],
  [44100, 48000, 32000],
];
const MPEG_1_KILOBIT_RATES = [
  32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MPEG_2_KILOBIT_RATES = [
  8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160,
];
/** The sizes of the Xing tag's optional fields, in the order of its flag bits. */
const XING_FIELD_BYTE_COUNTS = [4, 4, 100, 4];
/** The offset of the delay and the padding in the LAME tag. */
const LAME_GAP_OFFSET = 21;
/** Every decoder's filter bank delays its output by this much. */
const DECODER_DELAY_FRAME_COUNT = 529;

/** One MPEG audio frame, called a packet here to tell it from a frame of samples. */
interface Packet {
  offset: number;
  byteCount: number;
  frameCount: number;
  sampleRate: number;
  channelCount: number;
  sideInfoByteCount: number;
}

function parsePacket(view: DataView, offset: number): Packet | undefined {
  const fields = offset + 4 <= view.byteLength ? view.getUint32(offset) : 0;
  if (fields >>> 21 !== 0x7ff || ((fields >>> 17) & 3) !== LAYER_3) {
    return undefined;
  }
  const version = (fields >>> 19) & 3;
  const isMpeg1 = version === MPEG_1;
  const sampleRate = SAMPLE_RATES[version]![(fields >>> 10) & 3];
  const kilobitRate = (isMpeg1 ? MPEG_1_KILOBIT_RATES : MPEG_2_KILOBIT_RATES)[
    ((fields >>> 12) & 0xf) - 1
  ];
  if (sampleRate === undefined || kilobitRate === undefined) {
    return undefined;
  }
  const channelCount = ((fields >>> 6) & 3) === MONO_MODE ? 1 : 2;
  const frameCount = isMpeg1 ? 1152 : 576;
  return {
    offset,
    byteCount:
      Math.floor((125 * kilobitRate * frameCount) / sampleRate) +
      ((fields >>> 9) & 1),
    frameCount,
    sampleRate,
    channelCount,
    sideInfoByteCount: (isMpeg1 ? [17, 32] : [9, 17])[channelCount - 1]!,
  };
}

/** A file cut from a stream starts inside a packet, so a header counts only when another follows it. */
function findFirstPacket(view: DataView): Packet | undefined {
  for (let offset = 0; offset < view.byteLength; offset += 1) {
    const packet = parsePacket(view, offset);
    const next = packet && parsePacket(view, offset + packet.byteCount);
    if (packet && next?.sampleRate === packet.sampleRate) {
      return packet;
    }
  }
  return undefined;
}

/** Reads the tag that LAME and FFmpeg write in place of the first packet's audio. */
function readGaplessInfo(
  view: DataView,
  packet: Packet,
): GaplessInfo | undefined {
  const xingOffset = packet.offset + 4 + packet.sideInfoByteCount;
  if (!['Xing', 'Info'].includes(getText(view, xingOffset))) {
    return undefined;
  }
  const flags = view.getUint32(xingOffset + 4);
  const lameOffset = XING_FIELD_BYTE_COUNTS.reduce(
    (offset, byteCount, bit) => offset + ((flags >>> bit) & 1) * byteCount,
    xingOffset + 8,
  );
  if (
    (flags & 1) === 0 ||
    !/^(LAME|Lav[cf])$/.test(getText(view, lameOffset))
  ) {
    return undefined;
  }
  const gaps = view.getUint32(lameOffset + LAME_GAP_OFFSET);
  const encoderDelay = gaps >>> 20;
  const padding = (gaps >>> 8) & 0xfff;
  const packetCount = view.getUint32(xingOffset + 8);
  return {
    tagFrameCount: packet.frameCount,
    delayFrameCount: encoderDelay + DECODER_DELAY_FRAME_COUNT,
    frameCount: packetCount * packet.frameCount - encoderDelay - padding,
  };
}

/** Returns undefined when `start`, the bytes after any ID3 tag, holds no MP3 audio. */
export function readMp3Header(start: DataView): AudioHeader | undefined {
  const packet = findFirstPacket(start);
  return (
    packet && {
      kind: 'compressed',
      formatName: 'MP3',
      sampleRate: packet.sampleRate,
      channelCount: packet.channelCount,
      gapless: readGaplessInfo(start, packet),
    }
  );
}
