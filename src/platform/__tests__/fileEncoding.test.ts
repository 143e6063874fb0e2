import {
  decodeBase64,
  decodeFileUrl,
  encodeBase64,
  encodeFileUrl,
} from '../fileEncoding';

describe('encodeBase64', () => {
  it.each([0, 1, 8192, 8193, 65536])(
    'encodes %d bytes as Node does',
    length => {
      const bytes = Uint8Array.from({ length }, (_, index) => index * 7);
      expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
    },
  );
});

describe('encodeFileUrl', () => {
  it('escapes each path segment', () => {
    expect(encodeFileUrl('/cache/1-a/#1 100% 🥁.wav')).toBe(
      'file:///cache/1-a/%231%20100%25%20%F0%9F%A5%81.wav',
    );
  });
});

describe('decodeBase64', () => {
  it('decodes bytes above 127', () => {
    expect([...decodeBase64('AH+A/w==')]).toEqual([0, 127, 128, 255]);
  });
});

describe('decodeFileUrl', () => {
  it('returns the unescaped path', () => {
    expect(decodeFileUrl('file:///My%20Cache/a')).toBe('/My Cache/a');
  });
});
