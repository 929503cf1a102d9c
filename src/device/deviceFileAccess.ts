import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Platform, Share} from 'react-native';
import type {FileAccess, OutputFile} from '@services/fileAccess';
import {createId} from './createId';

const FILE_SCHEME = 'file://';
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/file-transfers`;

/** react-native-fs accepts content URIs, but does not percent-decode file URIs. */
function toFsPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

async function createTemporaryPath(fileName: string): Promise<string> {
  await mkdir(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
}

/** The document picker reports a cancellation as an error. */
function catchCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** Finds a readable path and the size without reading the file into memory. */
async function locateDocument({uri, size}: DocumentPickerResponse) {
  const sourcePath = toFsPath(uri);
  if (Platform.OS === 'android' && size) {
    return {path: sourcePath, byteCount: size};
  }
  const path = await createTemporaryPath(createId());
  if (Platform.OS === 'ios') {
    // The picker has made a copy, which deleteTemporaryFiles must remove.
    await moveFile(sourcePath, path);
  } else {
    // The provider gave no size, so a copy is measured.
    await copyFile(sourcePath, path);
  }
  return {path, byteCount: (await stat(path)).size};
}

async function saveWithShareSheet(uri: string): Promise<boolean> {
  const {action} = await Share.share({url: uri});
  return action === Share.sharedAction;
}

async function saveWithDocumentPicker(
  uri: string,
  {name, mimeType}: OutputFile,
): Promise<boolean> {
  const results = await saveDocuments({
    sourceUris: [uri],
    fileName: name,
    mimeType,
  }).catch(catchCancellation);
  if (results?.[0].error) {
    throw new Error(`saveDocuments failed for ${name}: ${results[0].error}`);
  }
  return results !== null;
}

export const deviceFileAccess: FileAccess = {
  async pickFile() {
    // Every type is allowed: providers disagree on the MIME type of a file.
    const documents = await pick({mode: 'import'}).catch(catchCancellation);
    if (!documents) {
      return null;
    }
    const {path, byteCount} = await locateDocument(documents[0]);
    return {
      name: documents[0].name ?? '',
      byteCount,
      readBytes: async () => fromBase64(await readFile(path, 'base64')),
    };
  },

  async saveFile(file) {
    const path = await createTemporaryPath(file.name);
    // The 'utf8' option of react-native-fs builds a plain array of every byte.
    await writeFile(path, toBase64(utf8fromStringLoose(file.text)), 'base64');
    // On Android, Share drops the file and still reports success.
    const isSaved =
      Platform.OS === 'ios'
        ? await saveWithShareSheet(toFileUri(path))
        : await saveWithDocumentPicker(toFileUri(path), file);
    return isSaved ? 'saved' : 'cancelled';
  },

  async deleteTemporaryFiles() {
    if (await exists(TEMPORARY_DIRECTORY)) {
      await unlink(TEMPORARY_DIRECTORY);
    }
  },
};
