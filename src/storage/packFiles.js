import { v4 as createUuid } from 'uuid';

import { DownloadError } from '../services/download';
import { getAudioFileName, validatePack } from './packValidation';

// A pack is assembled in a temporary directory and then renamed to
// packs/<tenseId>-<version>. A directory there that has its pack.json is
// therefore complete, at whatever point the app was killed.
const PACKS_DIRECTORY = 'packs';
const TEMPORARY_DIRECTORY = 'pack-downloads';
const PACK_FILE_NAME = 'pack.json';

const getPackDirectory = ({ tenseId, version }) =>
  `${PACKS_DIRECTORY}/${tenseId}-${version}`;

const getPackFilePath = pack => `${getPackDirectory(pack)}/${PACK_FILE_NAME}`;

export const getAudioPath = (pack, audioUrl) =>
  `${getPackDirectory(pack)}/${getAudioFileName(audioUrl)}`;

export const hasPackFile = (files, pack) => files.exists(getPackFilePath(pack));

/** Lists `{ tenseId, version }` of each pack directory, newest version first. */
export async function listStoredPacks(files) {
  const names = await files.listDirectory(PACKS_DIRECTORY);
  return names
    .map(name => name.match(/^(\w+)-(\d+)$/))
    .filter(Boolean)
    .map(([, tenseId, version]) => ({ tenseId, version: Number(version) }))
    .sort((first, second) => second.version - first.version);
}

export async function listStoredVersions(files, tenseId) {
  const storedPacks = await listStoredPacks(files);
  return storedPacks.filter(stored => stored.tenseId === tenseId);
}

/** Resolves to undefined when the pack is missing, unreadable or invalid. */
export async function readPack(files, stored) {
  try {
    const pack = JSON.parse(await files.readText(getPackFilePath(stored)));
    validatePack(pack, stored);
    return pack;
  } catch {
    return undefined;
  }
}

/** Completes `directory`, which holds the audio, and moves it into place. */
export async function commitPack(files, pack, directory) {
  await files.writeText(`${directory}/${PACK_FILE_NAME}`, JSON.stringify(pack));
  await files.createDirectory(PACKS_DIRECTORY);
  await deletePack(files, pack);
  await files.movePath(directory, getPackDirectory(pack));
}

export async function deletePack(files, pack) {
  await files.removePath(getPackFilePath(pack));
  await files.removePath(getPackDirectory(pack));
}

/**
 * Each call gets its own directory, because a stopped Android download can
 * still write after the clean-up has begun.
 */
export async function runInTemporaryDirectory(files, task) {
  const directory = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  try {
    await files.createDirectory(directory);
    await task(directory);
  } catch (error) {
    // Checked before the clean-up frees space.
    if (await files.isStorageFull(error)) {
      throw new DownloadError('storageFull', error.message);
    }
    throw error;
  } finally {
    // What cannot be deleted now is deleted at the next launch.
    await files.removePath(directory).catch(() => {});
  }
}

export const deleteTemporaryFiles = files =>
  files.removePath(TEMPORARY_DIRECTORY);
