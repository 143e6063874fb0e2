/** On Hermes, `delete` gives an object a hidden class of its own, which slows every later read. */
function omitField<Value extends object>(value: Value, omittedKey: string) {
  const result = {} as Value;
  for (const key in value) {
    if (key !== omittedKey) {
      result[key] = value[key];
    }
  }
  return result;
}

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
    const field = value[key];
    if (field === undefined || field === (defaults as Value)[key]) {
      result = omitField(result, key);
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
