/** Contents by path or content URI. As in react-native-fs, nothing is decoded. */
export const files = new Map<string, Buffer>();
const directories = new Set<string>();

export const CachesDirectoryPath = '/app data/cache';

function getFile(path: string): Buffer {
  const content = files.get(path);
  if (!content) {
    throw new Error(`ENOENT: no file at ${path}`);
  }
  return content;
}

function putFile(path: string, content: Buffer): void {
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: no directory for ${path}`);
  }
  files.set(path, content);
}

export const readFile = jest.fn(async (path: string, encoding: 'base64') =>
  getFile(path).toString(encoding),
);

export async function writeFile(
  path: string,
  text: string,
  encoding: 'base64',
) {
  putFile(path, Buffer.from(text, encoding));
}

export async function copyFile(sourcePath: string, targetPath: string) {
  putFile(targetPath, getFile(sourcePath));
}

export async function moveFile(sourcePath: string, targetPath: string) {
  await copyFile(sourcePath, targetPath);
  files.delete(sourcePath);
}

export async function stat(path: string) {
  return {size: getFile(path).length};
}

export async function mkdir(path: string) {
  directories.add(path);
}

export async function exists(path: string) {
  return directories.has(path) || files.has(path);
}

export async function unlink(path: string) {
  if (!directories.delete(path)) {
    throw new Error(`ENOENT: no directory at ${path}`);
  }
  [...files.keys()]
    .filter(filePath => filePath.startsWith(`${path}/`))
    .forEach(filePath => files.delete(filePath));
}

/** Reads a file as the system does, from a percent-encoded URI. */
export function readFileUri(uri: string): Buffer {
  return getFile(decodeURIComponent(new URL(uri).pathname));
}

beforeEach(() => {
  files.clear();
  directories.clear();
});
