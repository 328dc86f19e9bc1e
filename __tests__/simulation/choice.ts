/** A yes or no that is uncertain while a kill may or may not have lost a change to it. */
export function choice(first) {
  let possible = new Set([first]);
  return {
    maybe: value => possible.has(value),
    surely: value => !possible.has(!value),
    /** Gives the receipt to call if the app lived to say that it was saved. */
    try(value) {
      possible.add(value);
      return () => (possible = new Set([value]));
    },
  };
}
