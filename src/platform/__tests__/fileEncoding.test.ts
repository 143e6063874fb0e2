import { decodeFileUrl, encodeFileUrl } from '../fileEncoding';

describe('encodeFileUrl', () => {
  it('escapes each path segment', () => {
    expect(encodeFileUrl('/cache/1-a/#1 100% 🥁.wav')).toBe(
      'file:///cache/1-a/%231%20100%25%20%F0%9F%A5%81.wav',
    );
  });
});

describe('decodeFileUrl', () => {
  it('returns the unescaped path', () => {
    expect(decodeFileUrl('file:///My%20Cache/a')).toBe('/My Cache/a');
  });
});
