import { decodeBase64, encodeBase64 } from '../encoding';

describe('encodeBase64', () => {
  it.each([0, 1, 8192, 8193, 65536])(
    'encodes %d bytes as Node does',
    length => {
      const bytes = Uint8Array.from({ length }, (_, index) => index * 7);
      expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
    },
  );
});

describe('decodeBase64', () => {
  it('decodes bytes above 127', () => {
    expect([...decodeBase64('AH+A/w==')]).toEqual([0, 127, 128, 255]);
  });
});
