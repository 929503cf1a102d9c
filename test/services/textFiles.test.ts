import {FileTooLargeError, pickTextFile} from '@services/textFiles';
import {createFakeFileAccess, createPickedFile} from '../fakes/fakeFileAccess';

function createDependencies(content: string | Uint8Array | null) {
  const fileAccess = createFakeFileAccess();
  fileAccess.fileToPick =
    content === null ? null : createPickedFile('notes.txt', content);
  return {fileAccess};
}

it.each([
  ['UTF-8', Buffer.from('Café ☕')],
  ['UTF-8 with a BOM', Buffer.from('\ufeffCafé ☕')],
  ['UTF-16LE with a BOM', Buffer.from('\ufeffCafé ☕', 'utf16le')],
  ['UTF-16BE with a BOM', Buffer.from('\ufeffCafé ☕', 'utf16le').swap16()],
])('decodes %s', async (_encoding, bytes) => {
  expect(await pickTextFile(createDependencies(bytes), 100)).toEqual({
    name: 'notes.txt',
    text: 'Café ☕',
  });
});

it('resolves to null when the picker is cancelled', async () => {
  expect(await pickTextFile(createDependencies(null), 100)).toBeNull();
});

it('reads a file of exactly maxByteCount', async () => {
  expect((await pickTextFile(createDependencies('12345'), 5))?.text).toBe(
    '12345',
  );
});

it('refuses a file over maxByteCount without reading it', async () => {
  const dependencies = createDependencies('123456');
  const readBytes = jest.spyOn(
    dependencies.fileAccess.fileToPick!,
    'readBytes',
  );

  await expect(pickTextFile(dependencies, 5)).rejects.toThrow(
    FileTooLargeError,
  );

  expect(readBytes).not.toHaveBeenCalled();
});

it.each([
  ['read', 100],
  ['refused', 1],
])(
  'deletes the temporary copy of a file that is %s',
  async (_outcome, maxByteCount) => {
    const dependencies = createDependencies('12345');

    await Promise.allSettled([pickTextFile(dependencies, maxByteCount)]);

    expect(dependencies.fileAccess.hasTemporaryFiles).toBe(false);
  },
);

it('returns the text even if the temporary copy cannot be deleted', async () => {
  const dependencies = createDependencies('12345');
  jest
    .spyOn(dependencies.fileAccess, 'deleteTemporaryFiles')
    .mockRejectedValue(new Error('EACCES'));

  expect((await pickTextFile(dependencies, 100))?.text).toBe('12345');
});
