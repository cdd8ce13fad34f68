/** Records never change in place, so what is derived from them stays true. */
export function remember<Source extends object, Value extends {}>(
  derive: (source: Source) => Value,
) {
  const known = new WeakMap<Source, Value>();
  return (source: Source) => {
    let value = known.get(source);
    if (value === undefined) {
      value = derive(source);
      known.set(source, value);
    }
    return value;
  };
}
