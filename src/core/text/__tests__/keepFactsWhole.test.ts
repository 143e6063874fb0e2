import { keepFactsWhole } from '../keepFactsWhole';

it('leaves a breaking space only after each dot', () => {
  expect(keepFactsWhole('76 BPM · 2 bars')).toBe(
    '76\u00A0BPM\u00A0· 2\u00A0bars',
  );
});

it('joins a hyphen to the letter after it', () => {
  expect(keepFactsWhole('Song · Lo-Fi')).toBe('Song\u00A0· Lo-\u2060Fi');
});

it('lets a phrase without a dot wrap between its words', () => {
  expect(keepFactsWhole('A verse and a hook')).toBe('A verse and a hook');
});
