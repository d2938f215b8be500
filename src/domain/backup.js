import { getDotPath, safeParse } from 'valibot';
import { MAX_BACKUP_MEGABYTES } from '../constants/limits';
import { UserDataSchema } from './backupSchema';

const FORMAT_NAME = 'aminote-backup';
const FORMAT_VERSION = 1;
const BYTES_PER_MEGABYTE = 1_000_000;
const UNIQUE_FIELDS = [
  ['dayGoals', 'date'],
  ['presets', 'id'],
  ['foods', 'id'],
  ['foods', 'barcode'],
  ['foods', 'stapleKey'],
  ['entries', 'id'],
];

export class BackupError extends Error {
  /** `path` locates the rejected value in the file, such as `entries.12.proteinG`. */
  constructor(reason, path = null) {
    super(`Backup rejected: reason=${reason}, path=${path}`);
    this.name = 'BackupError';
    this.reason = reason;
    this.path = path;
  }
}

export function serializeBackup(userData) {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...userData });
}

export function assertBackupSize(sizeBytes) {
  if (sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new BackupError('tooLarge');
  }
}

/** Returns the user data in `text` once all of it is valid, or throws a BackupError. */
export function parseBackup(text) {
  const content = parseJson(text);
  assertFormat(content);
  const { success, output, issues } = safeParse(UserDataSchema, content, { abortEarly: true });
  if (!success) {
    throw new BackupError('invalidValue', getDotPath(issues[0]));
  }
  UNIQUE_FIELDS.forEach(([section, field]) => assertUnique(output, section, field));
  return output;
}

function parseJson(text) {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    const isTruncatedBackup = text.includes(FORMAT_NAME) || text.trim() === '';
    throw new BackupError(isTruncatedBackup ? 'incomplete' : 'unknownFormat');
  }
}

function assertFormat(content) {
  if (content?.format !== FORMAT_NAME) {
    throw new BackupError('unknownFormat');
  }
  if (content.version > FORMAT_VERSION) {
    throw new BackupError('newerVersion');
  }
  if (content.version !== FORMAT_VERSION) {
    throw new BackupError('invalidValue', 'version');
  }
}

function assertUnique(userData, section, field) {
  const seenValues = new Set();
  userData[section].forEach(({ [field]: value }, index) => {
    if (value !== null && seenValues.has(value)) {
      throw new BackupError('duplicate', `${section}.${index}.${field}`);
    }
    seenValues.add(value);
  });
}
