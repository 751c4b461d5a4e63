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
 * @typedef {object} StoredFormat
 * @property {string} name
 * @property {number} version
 * @property {import('zod').ZodType} schema Of the current version.
 * @property {Record<number, (value: object) => object>} migrations Each converts
 *   a value of its key's version to the next version.
 */

function migrateValue(migrations, value) {
  const version = value?.schemaVersion;
  if (typeof version !== 'number' || !migrations[version]) {
    return value;
  }
  return migrateValue(migrations, {
    ...migrations[version](value),
    schemaVersion: version + 1,
  });
}

/**
 * Migrates a versioned value to the current version, and validates it.
 *
 * @param {StoredFormat} format
 * @param {unknown} value
 * @throws {StoredFormatError}
 */
export function parseStoredValue({name, version, schema, migrations}, value) {
  if (value?.schemaVersion > version) {
    throw new StoredFormatError(
      'newer_version',
      `${name}: schemaVersion is ${value.schemaVersion}, expected at most ${version}`,
    );
  }
  const result = schema.safeParse(migrateValue(migrations, value));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new StoredFormatError(
      'malformed',
      `${name}: ${issue.path.join('.')}: ${issue.message}`,
    );
  }
  return result.data;
}
