import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import type {ServiceDependencies} from './dependencies';

export interface TextFile {
  name: string;
  /** Without its BOM. Bytes that do not decode become U+FFFD. */
  text: string;
}

export class FileTooLargeError extends Error {
  constructor(byteCount: number, maxByteCount: number) {
    super(`File has ${byteCount} bytes; maxByteCount is ${maxByteCount}`);
    this.name = 'FileTooLargeError';
  }
}

type FileDependencies = Pick<ServiceDependencies, 'fileAccess'>;

/** Never rejects: a copy that remains is deleted by the next call. */
export function discardTemporaryFiles({
  fileAccess,
}: FileDependencies): Promise<void> {
  return fileAccess.deleteTemporaryFiles().catch(() => undefined);
}

/**
 * Resolves to null if the person cancels. Rejects with `FileTooLargeError`,
 * without reading the file, if it exceeds `maxByteCount`.
 */
export async function pickTextFile(
  dependencies: FileDependencies,
  maxByteCount: number,
): Promise<TextFile | null> {
  try {
    const file = await dependencies.fileAccess.pickFile();
    if (file === null) {
      return null;
    }
    if (file.byteCount > maxByteCount) {
      throw new FileTooLargeError(file.byteCount, maxByteCount);
    }
    return {name: file.name, text: legacyHookDecode(await file.readBytes())};
  } finally {
    await discardTemporaryFiles(dependencies);
  }
}
