/**
 * `value` without the fields that are undefined or equal to their entry in
 * `defaults`. Returns `value` itself when it has none.
 */
export function omitDefaults<Value extends object>(
  value: Value,
  defaults: object = {},
): Value {
  let result = value;
  for (const key in value) {
    if (value[key] === undefined || value[key] === (defaults as Value)[key]) {
      result = { ...result };
      delete result[key];
    }
  }
  return result;
}

/** Undefined for an object without fields, so that it is not stored. */
export function omitEmpty<Value extends object>(
  value: Value,
): Value | undefined {
  return Object.keys(value).length === 0 ? undefined : value;
}
