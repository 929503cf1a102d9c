import type {FileAccess, OutputFile, PickedFile} from '@services/fileAccess';

export function createPickedFile(
  name: string,
  content: string | Uint8Array,
): PickedFile {
  const bytes = Uint8Array.from(Buffer.from(content));
  return {name, byteCount: bytes.length, readBytes: async () => bytes};
}

/** The picker returns `fileToPick`; null stands for a cancelled picker. */
export function createFakeFileAccess() {
  const fileAccess = {
    fileToPick: null as PickedFile | null,
    saveOutcome: 'saved' as 'saved' | 'cancelled',
    savedFiles: [] as OutputFile[],
    hasTemporaryFiles: false,

    async pickFile() {
      fileAccess.hasTemporaryFiles ||= fileAccess.fileToPick !== null;
      return fileAccess.fileToPick;
    },
    async saveFile(file: OutputFile) {
      fileAccess.hasTemporaryFiles = true;
      if (fileAccess.saveOutcome === 'saved') {
        fileAccess.savedFiles.push(file);
      }
      return fileAccess.saveOutcome;
    },
    async deleteTemporaryFiles() {
      fileAccess.hasTemporaryFiles = false;
    },
  };
  return fileAccess satisfies FileAccess;
}
