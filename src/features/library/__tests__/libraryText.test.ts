import { createEditedDateFormatter } from '../libraryText';

describe('formatEditedDate', () => {
  const formatEditedDate = (timeMs: number, nowMs: number) =>
    createEditedDateFormatter(nowMs, 'en-GB')(timeMs);

  it.each([
    [new Date(2027, 0, 10, 14, 12), 'Today, 14:12'],
    [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 9, 0, 0), 'Yesterday'],
    [new Date(2027, 0, 8, 23, 59), '8 Jan'],
    [new Date(2026, 0, 10, 14, 12), '10 Jan 2026'],
  ])('formats %s as "%s" on 10 January 2027', (date, expectedText) => {
    const now = new Date(2027, 0, 10, 15);

    expect(formatEditedDate(date.getTime(), now.getTime())).toBe(expectedText);
  });

  it('says "Yesterday" across a year boundary', () => {
    const date = new Date(2026, 11, 31, 20);
    const now = new Date(2027, 0, 1, 1);

    expect(formatEditedDate(date.getTime(), now.getTime())).toBe('Yesterday');
  });
});
