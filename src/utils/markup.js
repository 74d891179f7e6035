/** Surrounds a bold span in lesson, interface and tutor text. */
export const BOLD_MARKER = '**';

export function removeBoldMarkers(text) {
  return text.replaceAll(BOLD_MARKER, '');
}
