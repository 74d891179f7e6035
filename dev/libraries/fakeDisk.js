export const DIRECTORY = 'directory';

export const getParentPath = path => path.split('/').slice(0, -1).join('/');

/**
 * The documents directory of the fake react-native-fs. `entries` maps each
 * relative path to a Uint8Array or DIRECTORY.
 */
export function createFakeDisk(entries = new Map()) {
  let capacityBytes = 2 ** 32;

  const isDirectory = path => path === '' || entries.get(path) === DIRECTORY;

  const listTree = root =>
    [...entries.keys()].filter(
      path => path === root || path.startsWith(`${root}/`),
    );

  function getUsedBytes() {
    let usedBytes = 0;
    entries.forEach(entry => {
      usedBytes += entry === DIRECTORY ? 0 : entry.length;
    });
    return usedBytes;
  }

  const getFreeBytes = () => capacityBytes - getUsedBytes();

  function assertExists(path, isFound = entries.has(path)) {
    if (!isFound) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
  }

  return {
    entries,
    isDirectory,
    listTree,
    getFreeBytes,
    assertExists,

    setFreeBytes(freeBytes) {
      capacityBytes = getUsedBytes() + freeBytes;
    },

    readBytes(path) {
      assertExists(path, entries.has(path) && !isDirectory(path));
      return entries.get(path);
    },

    writeBytes(path, bytes) {
      assertExists(path, isDirectory(getParentPath(path)));
      entries.delete(path);
      const freeBytes = getFreeBytes();
      entries.set(path, bytes.slice(0, freeBytes));
      if (bytes.length > freeBytes) {
        throw new Error('write failed: ENOSPC (No space left on device)');
      }
    },
  };
}
