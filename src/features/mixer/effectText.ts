import type { EchoTicks, ReverbSize } from '../../core/beat';

export const REVERB_SIZE_LABELS: Record<ReverbSize, string> = {
  room: 'Room',
  hall: 'Hall',
};

export const ECHO_TIME_LABELS: Record<
  EchoTicks,
  { label: string; accessibleName: string }
> = {
  480: { label: '1/8', accessibleName: 'Eighth note' },
  720: { label: '1/8 dot', accessibleName: 'Dotted eighth note' },
  960: { label: '1/4', accessibleName: 'Quarter note' },
};

export function formatPan(pan: number): string {
  return pan === 0 ? 'C' : `${pan < 0 ? 'L' : 'R'}${Math.abs(pan)}`;
}

export function formatTone(tone: number): string {
  if (tone === 0) {
    return 'Off';
  }
  return tone < 0 ? 'Dark' : 'Thin';
}

/** The slider has room for one word, but a screen reader also needs the amount. */
export function describeTone(tone: number): string {
  return tone === 0 ? 'Off' : `${formatTone(tone)} ${Math.abs(tone)}`;
}

export function formatAmount(amount: number): string {
  return amount === 0 ? 'Off' : String(amount);
}
