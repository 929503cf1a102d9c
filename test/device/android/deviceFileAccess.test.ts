import {documentPickerModule} from '../support/nativeModules';
import {deviceFileAccess} from '@device/deviceFileAccess';
import {files, readFileUri} from '../support/fakeFs';

const CONTENT_URI = 'content://downloads/document/msf%3A42';
const BACKUP = {
  name: 'backup.json',
  mimeType: 'application/json',
  text: '{"note":"café ☕ 🎉"}',
};

function selectDocument({size}: {size: number | null}) {
  files.set(CONTENT_URI, Buffer.from('date,amount'));
  documentPickerModule.pick.mockResolvedValueOnce([
    {uri: CONTENT_URI, name: 'history.csv', size},
  ]);
}

describe('picking', () => {
  it('reads a content URI without decoding or copying it', async () => {
    selectDocument({size: 11});

    const file = await deviceFileAccess.pickFile();

    expect(Buffer.from(await file!.readBytes()).toString()).toBe('date,amount');
    expect([...files.keys()]).toEqual([CONTENT_URI]);
  });

  it.each([null, 0])('measures a copy when the size is %s', async size => {
    selectDocument({size});

    const file = await deviceFileAccess.pickFile();

    expect(file?.byteCount).toBe(11);
  });

  it('deletes the copy and keeps the original', async () => {
    selectDocument({size: null});
    await deviceFileAccess.pickFile();

    await deviceFileAccess.deleteTemporaryFiles();

    expect([...files.keys()]).toEqual([CONTENT_URI]);
  });
});

describe('saving', () => {
  const {saveDocument, writeDocuments} = documentPickerModule;

  beforeEach(() => {
    saveDocument.mockResolvedValue({uri: CONTENT_URI});
    writeDocuments.mockResolvedValue([{uri: CONTENT_URI, error: null}]);
  });

  it('hands the document picker a UTF-8 file, its name and type', async () => {
    expect(await deviceFileAccess.saveFile(BACKUP)).toBe('saved');

    const {sourceUris, ...options} = saveDocument.mock.calls[0][0];
    expect(readFileUri(sourceUris[0]).toString()).toBe('{"note":"café ☕ 🎉"}');
    expect(options).toEqual({
      fileName: 'backup.json',
      mimeType: 'application/json',
    });
  });

  it('reports a cancelled picker as cancelled', async () => {
    saveDocument.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await deviceFileAccess.saveFile(BACKUP)).toBe('cancelled');
  });

  it('rejects when the result holds an error', async () => {
    writeDocuments.mockResolvedValue([{error: 'No data was copied'}]);

    await expect(deviceFileAccess.saveFile(BACKUP)).rejects.toThrow(
      'No data was copied',
    );
  });
});
