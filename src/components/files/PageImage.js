import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getPageEntry, ZOOMED_PAGE_WIDTH } from '../../offline/fileCache';
import { createStyles, radii, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { useCachedFile } from './useCachedFile';

const MARK_PADDING = 1.5;

function Placeholder({ pageNumber, image }) {
  if (!image.error) return <Spinner />;
  const isOffline = image.error.code === 'offline';
  return (
    <>
      <Icon name={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'} size={32} />
      <Text color="textSecondary">
        {isOffline ? `Page ${pageNumber} isn’t saved offline` : `Couldn’t load page ${pageNumber}`}
      </Text>
      {isOffline ? null : <Button label="Retry" onPress={image.retryDownload} variant="soft" />}
    </>
  );
}

function getMarkFrame({ x, y, width, height }, frame) {
  return {
    left: x * frame.width - MARK_PADDING,
    top: y * frame.height - MARK_PADDING,
    width: width * frame.width + 2 * MARK_PADDING,
    height: height * frame.height + 2 * MARK_PADDING,
  };
}

/** One page at `frame`, with its `matches` marked. `isZoomed` lays a sharper image over it. */
export function PageImage({ fileRef, pageNumber, frame, isZoomed, matches, activeMatch }) {
  const styles = useStyles();
  const image = useCachedFile(getPageEntry(fileRef, pageNumber));
  const zoomedImage = useCachedFile(
    isZoomed ? getPageEntry(fileRef, pageNumber, ZOOMED_PAGE_WIDTH) : null,
  );
  if (!image.uri) {
    return (
      <View style={[styles.page, styles.placeholder, frame]}>
        <Placeholder image={image} pageNumber={pageNumber} />
      </View>
    );
  }

  const uris = [image.uri, isZoomed && zoomedImage.uri].filter(Boolean);
  return (
    <View accessible aria-label={`Page ${pageNumber}`} role="img" style={[styles.page, frame]}>
      {uris.map((uri) => (
        // The image library's own disk cache would keep a page after access to it is revoked.
        <Image cachePolicy="none" key={uri} source={{ uri }} style={StyleSheet.absoluteFill} />
      ))}
      {matches.flatMap((match, matchIndex) =>
        match.rectangles.map((rectangle, index) => (
          <View
            key={`${matchIndex}/${index}`}
            style={[
              styles.mark,
              match === activeMatch && styles.activeMark,
              getMarkFrame(rectangle, frame),
            ]}
            testID={match === activeMatch ? 'active-match' : 'match'}
          />
        )),
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: {
    backgroundColor: colors.paper,
    borderRadius: radii.pill,
    overflow: 'hidden',
    position: 'absolute',
  },
  placeholder: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    gap: spacing.gap,
    justifyContent: 'center',
  },
  mark: { backgroundColor: colors.paperHighlight, borderRadius: radii.mark, position: 'absolute' },
  activeMark: {
    backgroundColor: colors.paperHighlightActive,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
  },
}));
