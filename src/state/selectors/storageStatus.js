/** @returns {'ok' | 'readFailed' | 'writeFailed'} */
export const selectStorageStatus = state => state.storageStatus;
