function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** A Firestore document as a plain record, its timestamps as epoch milliseconds. */
export function fromStored<Plain>(data: object) {
  return Object.fromEntries(
    Object.entries(data).map(([field, value]: [string, unknown]) => [
      field,
      isTimestamp(value) ? value.toMillis() : value,
    ]),
  ) as Plain;
}
