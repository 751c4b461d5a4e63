/** A stored record, snapshot or file that this app version cannot open. */
export class StoredFormatError extends Error {
  /** @param {'newer_version' | 'malformed'} code */
  constructor(code, message) {
    super(message);
    this.name = 'StoredFormatError';
    this.code = code;
  }
}

/**
 * Validates a versioned value. A migration from an older version belongs in
 * the format's schema.
 *
 * @param {{name: string, version: number, schema: import('zod').ZodType}} format
 * @param {unknown} value
 * @throws {StoredFormatError}
 */
export function parseStoredValue({name, version, schema}, value) {
  if (value?.schemaVersion > version) {
    throw new StoredFormatError(
      'newer_version',
      `${name}: schemaVersion is ${value.schemaVersion}, expected at most ${version}`,
    );
  }
  const result = schema.safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new StoredFormatError(
      'malformed',
      `${name}: ${issue.path.join('.')}: ${issue.message}`,
    );
  }
  return result.data;
}
