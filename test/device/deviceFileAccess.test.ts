import {documentPickerModule} from './support/nativeModules';
import {deviceFileAccess} from '@device/deviceFileAccess';
import {files, readFile} from './support/fakeFs';

function selectDocument(content: Buffer) {
  files.set('/inbox/año 100%.csv', content);
  documentPickerModule.pick.mockResolvedValueOnce([
    {
      uri: 'file:///inbox/a%C3%B1o%20100%25.csv',
      name: 'año 100%.csv',
      size: content.length,
    },
  ]);
}

it('gives the name and size of a picked file without reading it', async () => {
  selectDocument(Buffer.from('date,amount'));

  const file = await deviceFileAccess.pickFile();

  expect(file).toMatchObject({name: 'año 100%.csv', byteCount: 11});
  expect(readFile).not.toHaveBeenCalled();
});

it('reads bytes that are not UTF-8 from a percent-encoded URI', async () => {
  selectDocument(Buffer.from([0xff, 0xfe, 0xf1, 0x00]));

  const file = await deviceFileAccess.pickFile();

  expect([...(await file!.readBytes())]).toEqual([0xff, 0xfe, 0xf1, 0x00]);
});

it('resolves to null when the picker is cancelled', async () => {
  documentPickerModule.pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

  expect(await deviceFileAccess.pickFile()).toBeNull();
});

it('rejects when the picker fails', async () => {
  const error = {code: 'UNABLE_TO_OPEN_FILE_TYPE'};
  documentPickerModule.pick.mockRejectedValueOnce(error);

  await expect(deviceFileAccess.pickFile()).rejects.toBe(error);
});

it('deletes nothing when there is no temporary file', async () => {
  files.set('/app data/cache/other.db', Buffer.from('other'));

  await deviceFileAccess.deleteTemporaryFiles();

  expect([...files.keys()]).toEqual(['/app data/cache/other.db']);
});
