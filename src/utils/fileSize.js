// Both platforms report storage in decimal units.
const BYTES_PER_MEGABYTE = 1_000_000;

/** Rounds up, so that a small file never reads as 0.0 MB. */
export function formatMegabytes(sizeBytes) {
  const megabytes = Math.ceil((10 * sizeBytes) / BYTES_PER_MEGABYTE) / 10;
  return `${megabytes} MB`;
}
