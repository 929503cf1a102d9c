import {documentPickerModule} from '../support/nativeModules';
import {Share} from 'react-native';
import {deviceFileAccess} from '@device/deviceFileAccess';
import {files, readFileUri} from '../support/fakeFs';

const BACKUP = {
  name: 'copia #1.json',
  mimeType: 'application/json',
  text: '{"note":"café ☕ 🎉"}',
};
const share = jest.spyOn(Share, 'share');

beforeEach(() => {
  share.mockResolvedValue({action: Share.sharedAction});
});

it('shares the text as a UTF-8 file with the given name', async () => {
  expect(await deviceFileAccess.saveFile(BACKUP)).toBe('saved');

  const uri = share.mock.calls[0]![0].url!;
  expect(uri).toMatch(/\/copia%20%231\.json$/);
  expect(readFileUri(uri).toString()).toBe('{"note":"café ☕ 🎉"}');
});

it('reports a dismissed share sheet as cancelled', async () => {
  share.mockResolvedValue({action: Share.dismissedAction});

  expect(await deviceFileAccess.saveFile(BACKUP)).toBe('cancelled');
});

it('deletes the shared file with the temporary files', async () => {
  await deviceFileAccess.saveFile(BACKUP);

  await deviceFileAccess.deleteTemporaryFiles();

  expect(files.size).toBe(0);
});

it("deletes the picker's copy with the temporary files", async () => {
  files.set('/tmp/Inbox/backup.json', Buffer.from('{}'));
  documentPickerModule.pick.mockResolvedValueOnce([
    {uri: 'file:///tmp/Inbox/backup.json', name: 'backup.json', size: 2},
  ]);
  await deviceFileAccess.pickFile();

  await deviceFileAccess.deleteTemporaryFiles();

  expect(files.size).toBe(0);
});
