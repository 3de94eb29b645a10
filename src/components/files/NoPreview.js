import { formatBytes, joinDetails } from '../../formatting/text';
import { createStyles } from '../../theme';
import { ScreenScrollView } from '../layout/ScreenScrollView';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

const STATES = {
  processing: { icon: 'progress-clock', title: 'Preparing the preview' },
  encrypted: { icon: 'file-lock-outline', title: 'Protected file' },
  damaged: { icon: 'file-alert-outline', title: 'Damaged file' },
  unplayable: {
    icon: 'video-off-outline',
    title: 'Can’t play this video',
    message: 'Another app on your phone may be able to play it.',
  },
  interrupted: {
    icon: 'alert-circle-outline',
    title: 'Couldn’t load this video',
    message: 'Check your connection and try again.',
  },
  not_saved: {
    icon: 'cloud-off-outline',
    title: 'You’re offline',
    message: 'This video isn’t saved on your phone. It will play when you’re back online.',
  },
};
const DEFAULT_STATE = { icon: 'file-eye-outline', title: 'No preview' };

/** Says why a file cannot be shown. `message` is the server's sentence for `reason`. */
export function NoPreview({ file, reason, message, action, onOpenFile }) {
  const styles = useStyles();
  const openAction = { label: 'Open in another app', icon: 'open-in-new', onPress: onOpenFile };
  return (
    <ScreenScrollView>
      <EmptyState
        action={action ?? (onOpenFile && openAction)}
        message={message}
        {...(STATES[reason] ?? DEFAULT_STATE)}
      >
        <Text color="textSecondary" style={styles.details} variant="caption">
          {joinDetails(file.name, formatBytes(file.sizeBytes))}
        </Text>
      </EmptyState>
    </ScreenScrollView>
  );
}

const useStyles = createStyles(() => ({ details: { textAlign: 'center' } }));
