/** Returns undefined when `value` is missing or is not valid JSON. */
export function parseJson(value: string | null | undefined): unknown {
  try {
    return JSON.parse(value ?? '');
  } catch {
    return undefined;
  }
}
