export const SIZES = {
  phone: { width: 390, height: 844, fontScale: 1 },
  small: { width: 360, height: 640, fontScale: 1 },
  large: { width: 430, height: 932, fontScale: 1 },
  tablet: { width: 820, height: 1180, fontScale: 1 },
  'tablet-landscape': { width: 1180, height: 820, fontScale: 1 },
  landscape: { width: 844, height: 390, fontScale: 1 },
  text130: { width: 390, height: 844, fontScale: 1.3 },
  'landscape-text130': { width: 844, height: 390, fontScale: 1.3 },
  'tablet-text130': { width: 820, height: 1180, fontScale: 1.3 },
  'small-text130': { width: 360, height: 640, fontScale: 1.3 },
};

export type SizeName = keyof typeof SIZES;

/** `value` is `all` or a comma-separated list of size names. */
export function parseSizeNames(value: string): SizeName[] {
  const knownNames = Object.keys(SIZES);
  const names = value === 'all' ? knownNames : value.split(',');
  const unknownName = names.find(name => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(
      `Unknown size "${unknownName}". Expected all, or any of: ${knownNames.join(', ')}.`,
    );
  }
  return names as SizeName[];
}
