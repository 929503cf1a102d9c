import type {FileAccess, PickedFile} from '@services/fileAccess';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Files come in through a file input and go out as downloads. */
export const browserFileAccess: FileAccess = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? toPickedFile(file) : null);
      };
      input.oncancel = () => resolve(null);
      input.click();
    }),

  async saveFile({name, mimeType, text}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'saved';
  },

  // A browser keeps no temporary copies.
  async deleteTemporaryFiles() {},
};
