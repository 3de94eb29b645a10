/** Shows a file version: page images, an image, text or video, or why it has no preview. */
export function FileViewer() {
  return null;
}
