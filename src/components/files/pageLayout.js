/** The geometry of a column of pages. Lengths are in points, at the current zoom. */
import { spacing } from '../../theme';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;
// Where a match comes to rest, as a fraction of the viewport's height.
const MATCH_POSITION = 0.35;

export const clampNumber = (value, min, max) => Math.min(Math.max(value, min), max);

/** Every length is proportional to `zoom`, so a scroll offset can be scaled with it. */
export function layOutPages(pages, viewportWidth, zoom) {
  const left = spacing.gutter * zoom;
  const width = viewportWidth * zoom - 2 * left;
  let top = 0;
  const frames = pages.map((page) => {
    const frame = { left, top, width, height: (width * page.height) / page.width };
    top += frame.height + spacing.gap * zoom;
    return frame;
  });
  return { frames, width: viewportWidth * zoom, height: top };
}

/** The index of the page at `offset` from the top, or of the nearest one. */
export function findPageIndex(frames, offset) {
  const nextIndex = frames.findIndex((frame) => frame.top > offset);
  return nextIndex === -1 ? frames.length - 1 : Math.max(nextIndex - 1, 0);
}

/** Where `match` starts in the content, or the top of its page if it has no rectangle. */
export function getMatchPoint(frames, { page, rectangles: [rectangle] }) {
  const frame = frames[clampNumber(page, 1, frames.length) - 1];
  if (!rectangle) return { x: 0, y: frame.top };
  return {
    x: frame.left + (rectangle.x + rectangle.width / 2) * frame.width,
    y: frame.top + rectangle.y * frame.height,
  };
}

/** The scroll offset that shows `match`. */
export function getMatchOffset(frames, match, viewport) {
  const { x, y } = getMatchPoint(frames, match);
  if (match.rectangles.length === 0) return { x, y };
  return { x: x - viewport.width / 2, y: y - viewport.height * MATCH_POSITION };
}

/** The scroll offset that keeps the content under `focus` in place when it grows by `ratio`. */
export const getZoomedOffset = (offset, focus, ratio) => ({
  x: (offset.x + focus.x) * ratio - focus.x,
  y: (offset.y + focus.y) * ratio - focus.y,
});
