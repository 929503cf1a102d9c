export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

export interface FileAccess {
  /** Resolves to null if the person cancels. */
  pickFile(): Promise<PickedFile | null>;
  saveFile(file: OutputFile): Promise<'saved' | 'cancelled'>;
  /** Deletes the copies that picking and saving leave in the app's cache. */
  deleteTemporaryFiles(): Promise<void>;
}
