import { JSONParser, type ParsedElementInfo } from '@streamparser/json';
import { BackupError } from './backupError';
import {
  backupHeaderSchema,
  COLLECTION_NAMES,
  createCollectionMap,
  type BackupSummary,
  type CollectionName,
  type RecordBatch,
} from './backupFormat';
import { BackupValidator } from './backupValidator';

const PARSER_OPTIONS = {
  paths: [
    ...backupHeaderSchema.keyof().options.map((key) => `$.${key}`),
    ...COLLECTION_NAMES.flatMap((name) => [`$.${name}`, `$.${name}.*`]),
  ],
  keepStack: false,
  // Without a buffer, each run of a string is decoded alone and loses a leading U+FEFF.
  stringBufferSize: 64 * 1024,
};

/** Parses an export incrementally, holding only the records of one chunk. Throws `BackupError`. */
export class BackupParser {
  private readonly jsonParser = new JSONParser(PARSER_OPTIONS);
  private readonly validator = new BackupValidator();
  private batch: RecordBatch = createCollectionMap(() => []);

  constructor() {
    this.jsonParser.onValue = (element) => this.addElement(element);
  }

  /** Returns the valid records that end in `chunk`. */
  parseChunk(chunk: Uint8Array): RecordBatch {
    this.batch = createCollectionMap(() => []);
    try {
      this.jsonParser.write(chunk);
    } catch (error) {
      this.validator.assertRecognized();
      throw new BackupError('malformed', `File must be UTF-8 JSON: ${String(error)}`);
    }
    this.validator.assertPartsValid();
    return this.batch;
  }

  /** Call it after the last chunk. */
  createSummary(): BackupSummary {
    if (this.jsonParser.isEnded) return this.validator.createSummary();
    this.validator.assertRecognized();
    throw new BackupError('truncated', 'File ends before the end of its JSON value');
  }

  private addElement({ key, value, parent, stack }: ParsedElementInfo): void {
    const name = COLLECTION_NAMES.find((collectionName) => collectionName === stack[1]?.key);
    if (name === undefined) {
      this.validator.addProperty(String(key), value);
    } else if (Array.isArray(parent)) {
      // The array is emitted too, so the parser would otherwise retain every element.
      parent.pop();
      this.addRecord(name, value);
    }
  }

  private addRecord<Name extends CollectionName>(name: Name, value: unknown): void {
    const record = this.validator.addRecord(name, value);
    if (record !== null) this.batch[name].push(record);
  }
}
