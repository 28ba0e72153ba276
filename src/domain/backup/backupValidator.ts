import { z } from 'zod';
import { BackupError } from './backupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  COLLECTION_NAMES,
  createCollectionMap,
  RECORD_SCHEMAS,
  type BackupRecords,
  type BackupSummary,
  type CollectionName,
} from './backupFormat';

const UNIQUE_FIELDS: { [Name in CollectionName]: (keyof BackupRecords[Name] & string)[] } = {
  dailyTargets: ['effectiveDate'],
  weightEntries: ['id', 'date'],
  foods: ['id'],
  diaryEntries: ['id'],
  savedMeals: ['id'],
  waterLogs: ['id'],
  dailySteps: ['date'],
  activities: ['id'],
};

function convertZodError(error: z.ZodError, parentPath: PropertyKey[] = []): BackupError {
  const { message = error.message, path = [] } = error.issues[0] ?? {};
  return new BackupError('invalid', message, z.core.toDotPath([...parentPath, ...path]));
}

/**
 * Validates the parts of an export in any order. A record's error is deferred until `format` and
 * `version` are known, because a foreign or newer file is the more useful cause to report.
 */
export class BackupValidator {
  private readonly properties: Record<string, unknown> = {};
  private readonly recordCounts = createCollectionMap(() => 0);
  private readonly uniqueKeys = new Set<string>();
  private recordError: BackupError | null = null;

  addProperty(key: string, value: unknown): void {
    this.properties[key] = value;
  }

  /** Returns the parsed record, or null once any record has been invalid. */
  addRecord<Name extends CollectionName>(name: Name, value: unknown): BackupRecords[Name] | null {
    if (this.recordError !== null) return null;
    const index = this.recordCounts[name];
    const result = RECORD_SCHEMAS[name].safeParse(value);
    if (!result.success) {
      this.recordError = convertZodError(result.error, [name, index]);
      return null;
    }
    for (const field of UNIQUE_FIELDS[name]) {
      const uniqueKey = `${name}.${field}=${result.data[field]}`;
      if (this.uniqueKeys.has(uniqueKey)) {
        const path = `${name}[${index}].${field}`;
        this.recordError = new BackupError('invalid', 'value must be unique', path);
        return null;
      }
      this.uniqueKeys.add(uniqueKey);
    }
    this.recordCounts[name] += 1;
    return result.data;
  }

  /** Throws for any fault that the parts so far prove. */
  assertPartsValid(): void {
    const { format, version } = this.properties;
    if (format === undefined) return;
    this.assertFormat();
    if (typeof version === 'number' && version > BACKUP_VERSION) {
      const message = `version must be at most ${BACKUP_VERSION}, received ${version}`;
      throw new BackupError('newerVersion', message);
    }
    if (version !== undefined && this.recordError !== null) throw this.recordError;
  }

  /** For a file whose JSON breaks off: throws unless the parts so far belong to an export. */
  assertRecognized(): void {
    this.assertPartsValid();
    if (COLLECTION_NAMES.every((name) => this.recordCounts[name] === 0)) this.assertFormat();
  }

  /** Call it after the last part. Throws unless the parts form a complete export. */
  createSummary(): BackupSummary {
    this.assertFormat();
    this.assertPartsValid();
    const header = backupHeaderSchema.safeParse(this.properties);
    if (!header.success) throw convertZodError(header.error);
    const missingName = COLLECTION_NAMES.find((name) => !Array.isArray(this.properties[name]));
    if (missingName !== undefined) {
      throw new BackupError('invalid', 'value must be an array', missingName);
    }
    if (this.recordCounts.dailyTargets === 0) {
      throw new BackupError('invalid', 'array must not be empty', 'dailyTargets');
    }
    return { ...header.data, recordCounts: this.recordCounts };
  }

  private assertFormat(): void {
    if (this.properties.format !== BACKUP_FORMAT) {
      throw new BackupError('foreign', `format must be "${BACKUP_FORMAT}"`);
    }
  }
}
