import {
  getCopyName,
  getDefaultName,
  getNameError,
  getNameLength,
  normalizeName,
} from '../beatNames';

describe('name rules', () => {
  it.each([
    ['one character', 'A'],
    ['40 characters', 'a'.repeat(40)],
    ['40 emoji', '🥁'.repeat(40)],
    ['40 characters between spaces', `  ${'a'.repeat(40)}  `],
    ['right-to-left text', 'إيقاع الليل'],
    ['quotes and slashes', `12" 'A/B' \\`],
  ])('accepts %s', (_, name) => {
    expect(getNameError(name)).toBeUndefined();
  });

  it.each([
    ['nothing', '', 'empty'],
    ['only spaces', '   \u00a0\u3000', 'empty'],
    ['only invisible characters', '\u200b\u200f', 'empty'],
    ['only a Hangul filler', '\u3164', 'empty'],
    ['only other blank letters', '\u115f\u2800\uffa0\xad\u{e0020}', 'empty'],
    ['41 characters', 'a'.repeat(41), 'tooLong'],
    ['41 emoji', '🥁'.repeat(41), 'tooLong'],
  ])('rejects %s', (_, name, expectedError) => {
    expect(getNameError(name)).toBe(expectedError);
  });

  it('counts the code points of the trimmed name', () => {
    expect(getNameLength(' Go 🥁 ')).toBe(4);
  });

  it('replaces pasted line breaks with a space', () => {
    expect(normalizeName('Night\r\nBus\n')).toBe('Night Bus');
  });
});

describe('getDefaultName', () => {
  it.each([
    [[], 'Beat 1'],
    [['Night Bus'], 'Beat 1'],
    [['Night Bus', 'Beat 2'], 'Beat 3'],
    [['Beat 10', 'Beat 9'], 'Beat 11'],
    [['Beat 1', 'Beat 7 copy', 'My Beat 8'], 'Beat 2'],
    [[`Beat ${'9'.repeat(35)}`], 'Beat 1'],
  ])('follows %j with "%s"', (names, expectedName) => {
    expect(getDefaultName(names.map(name => ({ name })))).toBe(expectedName);
  });
});

describe('getCopyName', () => {
  it('appends "copy"', () => {
    expect(getCopyName('Night Bus', new Set())).toBe('Night Bus copy');
  });

  it.each(['Night Bus', 'Night Bus copy', 'Night Bus copy 2'])(
    'numbers a further copy of "%s"',
    name => {
      const usedNames = new Set(['Night Bus copy', 'Night Bus copy 2']);

      expect(getCopyName(name, usedNames)).toBe('Night Bus copy 3');
    },
  );

  it('shortens a long name to 40 code points without splitting an emoji', () => {
    expect(getCopyName('🥁'.repeat(40), new Set())).toBe(
      `${'🥁'.repeat(35)} copy`,
    );
  });

  it('leaves one space when the name is shortened after a space', () => {
    expect(getCopyName(`${'a'.repeat(34)} bcdef`, new Set())).toBe(
      `${'a'.repeat(34)} copy`,
    );
  });
});
