import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { createStyles, sizes } from '../../theme';
import { PageControls } from './PageControls';
import { PageImage } from './PageImage';
import { findPageIndex, getMatchOffset, getMatchPoint, layOutPages, MIN_ZOOM } from './pageLayout';
import { ZoomView } from './ZoomView';

const SHARP_IMAGE_ZOOM = 1.5;
const SCROLLED_THRESHOLD = 48;
// The heading hides on scroll, which enlarges the viewport. Content that would then fit would
// scroll back to the top and show the heading again, in a loop.
const MIN_SCROLL_RANGE = 400;

function Pages({ fileRef, pages, viewport, matches, activeMatch, initialPage, onScrolledChange }) {
  const zoomViewRef = useRef(null);
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [pageIndex, setPageIndex] = useState(Math.min(initialPage, pages.length) - 1);
  const layout = useMemo(
    () => layOutPages(pages, viewport.width, zoom),
    [pages, viewport.width, zoom],
  );
  const { frames } = layout;

  const scrollToMatch = useEffectEvent((match) => {
    zoomViewRef.current.scrollTo(getMatchOffset(frames, match, viewport));
  });
  useEffect(() => scrollToMatch({ page: initialPage, rectangles: [] }), [initialPage]);
  // Compared as JSON, so that a refetch with equal data does not scroll back to the match.
  const activeMatchJson = JSON.stringify(activeMatch);
  useEffect(() => {
    if (activeMatchJson) scrollToMatch(JSON.parse(activeMatchJson));
  }, [activeMatchJson]);

  function handleScroll(offset) {
    const scrollRange = layout.height - viewport.height;
    // The line that decides the current page moves down as the end nears, to reach a short last page.
    const progress = scrollRange > 0 ? Math.min(offset / scrollRange, 1) : 0;
    setPageIndex(findPageIndex(frames, offset + viewport.height * progress));
    if (offset <= 0) onScrolledChange?.(false);
    else if (offset > SCROLLED_THRESHOLD && scrollRange > MIN_SCROLL_RANGE) {
      onScrolledChange?.(true);
    }
  }

  // Only the pages within a viewport of the current one are mounted, and so downloaded.
  const currentFrame = frames[Math.min(pageIndex, frames.length - 1)];
  const firstIndex = findPageIndex(frames, currentFrame.top - viewport.height);
  const lastIndex = findPageIndex(frames, currentFrame.top + currentFrame.height + viewport.height);
  return (
    <>
      <ZoomView
        contentSize={{ width: layout.width, height: layout.height + sizes.row }}
        onScroll={handleScroll}
        onZoomChange={setZoom}
        ref={zoomViewRef}
        viewport={viewport}
        zoom={zoom}
      >
        {frames.slice(firstIndex, lastIndex + 1).map((frame, index) => {
          const pageNumber = firstIndex + index + 1;
          return (
            <PageImage
              activeMatch={activeMatch}
              fileRef={fileRef}
              frame={frame}
              isZoomed={zoom >= SHARP_IMAGE_ZOOM}
              key={pageNumber}
              matches={matches.filter((match) => match.page === pageNumber)}
              pageNumber={pageNumber}
            />
          );
        })}
      </ZoomView>
      <PageControls
        onZoom={(newZoom) =>
          zoomViewRef.current.zoomAround(newZoom, activeMatch && getMatchPoint(frames, activeMatch))
        }
        pageCount={pages.length}
        pageNumber={pageIndex + 1}
        zoom={zoom}
      />
    </>
  );
}

/** Zoomable page images that load as they scroll. It scrolls to `activeMatch` when that changes. */
export function PageViewer({ initialPage = 1, ...props }) {
  const styles = useStyles();
  const [viewport, setViewport] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen beneath another one can measure as empty.
    if (layout.width > 0) setViewport({ width: layout.width, height: layout.height });
  }

  return (
    <View onLayout={handleLayout} style={styles.container} testID="page-viewer">
      {viewport ? (
        <Pages initialPage={Math.max(initialPage, 1)} viewport={viewport} {...props} />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(() => ({ container: { flex: 1, overflow: 'hidden' } }));
