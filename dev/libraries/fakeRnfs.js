import { DIRECTORY, getParentPath } from './fakeDisk';
import { createFakeDownloads } from './fakeDownloads';

/**
 * A stand-in for react-native-fs 2.20 that behaves as it does on `platform`.
 * Each change to `disk` awaits `onChange` before it settles.
 */
export function createFakeRnfs({
  platform,
  disk,
  sendRequest,
  computeSha256,
  documentsPath = '/documents',
  onChange = () => {},
}) {
  const { entries } = disk;

  function getRelativePath(path) {
    disk.assertExists(path, path.startsWith(`${documentsPath}/`));
    return path.slice(documentsPath.length + 1);
  }

  const readBytes = path => disk.readBytes(getRelativePath(path));

  async function writeBytes(path, bytes) {
    try {
      disk.writeBytes(getRelativePath(path), bytes);
    } catch (error) {
      throw platform === 'ios'
        ? new Error('The file couldn’t be saved.')
        : error;
    }
    await onChange();
  }

  function assertReplaceable(path) {
    const isOccupied =
      platform === 'ios' ? entries.has(path) : disk.listTree(path).length > 1;
    if (isOccupied) {
      throw new Error(`An item with the name '${path}' already exists`);
    }
  }

  return {
    ...createFakeDownloads({ platform, sendRequest, writeFile: writeBytes }),
    DocumentDirectoryPath: documentsPath,
    readBytes,
    exists: async path => entries.has(getRelativePath(path)),
    stat: async path => ({ size: readBytes(path).length }),
    hash: async path => computeSha256(readBytes(path)),
    readFile: async path => new TextDecoder().decode(readBytes(path)),
    writeFile: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    getFSInfo: async () => ({ freeSpace: disk.getFreeBytes() }),

    async readdir(absolutePath) {
      const directory = getRelativePath(absolutePath);
      disk.assertExists(directory);
      return [...entries.keys()]
        .filter(path => getParentPath(path) === directory)
        .map(path => path.slice(directory.length + 1));
    },

    async mkdir(absolutePath) {
      let path = getRelativePath(absolutePath);
      while (!disk.isDirectory(path)) {
        entries.set(path, DIRECTORY);
        path = getParentPath(path);
      }
      await onChange();
    },

    async unlink(absolutePath) {
      const root = getRelativePath(absolutePath);
      disk.assertExists(root);
      disk.listTree(root).forEach(path => entries.delete(path));
      await onChange();
    },

    async copyFile(sourcePath, targetPath) {
      assertReplaceable(getRelativePath(targetPath));
      await writeBytes(targetPath, readBytes(sourcePath));
    },

    async moveFile(sourcePath, targetPath) {
      const source = getRelativePath(sourcePath);
      const target = getRelativePath(targetPath);
      disk.assertExists(source);
      disk.assertExists(target, disk.isDirectory(getParentPath(target)));
      assertReplaceable(target);
      for (const path of disk.listTree(source)) {
        entries.set(target + path.slice(source.length), entries.get(path));
        entries.delete(path);
      }
      await onChange();
    },
  };
}
