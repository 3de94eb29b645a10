import { View } from 'react-native';

import { createStyles, radii, shadows, spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { MAX_ZOOM, MIN_ZOOM } from './pageLayout';

const ZOOM_STEP = 2;

/** The page number, and zoom buttons for those who cannot pinch. */
export function PageControls({ pageNumber, pageCount, zoom, onZoom }) {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      {zoom > MIN_ZOOM ? (
        <IconButton
          icon="magnify-minus-outline"
          label="Zoom out"
          onPress={() => onZoom(zoom / ZOOM_STEP)}
        />
      ) : null}
      {pageCount > 1 ? (
        <Text
          aria-label={`Page ${pageNumber} of ${pageCount}`}
          isBold
          style={zoom === MIN_ZOOM && styles.leadingText}
          variant="caption"
        >
          {pageNumber} / {pageCount}
        </Text>
      ) : null}
      <IconButton
        disabled={zoom === MAX_ZOOM}
        icon="magnify-plus-outline"
        label="Zoom in"
        onPress={() => onZoom(zoom * ZOOM_STEP)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  controls: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.round,
    bottom: spacing.gutter,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    position: 'absolute',
    right: spacing.wide,
  },
  leadingText: { marginLeft: spacing.inset },
}));
