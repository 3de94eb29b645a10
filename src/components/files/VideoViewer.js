import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { getAuthorizedSource } from '../../api/client';
import { getOriginalFilePath } from '../../api/previews';
import { findOriginalFile, getOriginalEntry, loadCachedFile } from '../../offline/fileCache';
import { useIsOnline } from '../../stores/connection';
import { createStyles, radii, spacing } from '../../theme';
import { Spinner } from '../ui/Spinner';
import { NoPreview } from './NoPreview';

function Player({ source, onFailure }) {
  const styles = useStyles();
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (status === 'error') onFailure();
  }, [status, onFailure]);
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);
  return (
    <View aria-label="Video" style={styles.frame}>
      <VideoView contentFit="contain" nativeControls player={player} style={styles.video} />
    </View>
  );
}

/** Plays the phone's copy if there is one, and otherwise streams. A failed stream is downloaded. */
export function VideoViewer({ file, onOpenFile }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  // One of: locating, streaming, downloading, local (with `uri`), interrupted, failed.
  const [playback, setPlayback] = useState({ stage: 'locating' });
  const { ref, name } = file;
  const { stage } = playback;

  useEffect(() => {
    const playCopy = ({ uri }) => setPlayback({ stage: 'local', uri });
    const showFailure = () => setPlayback({ stage: 'failed' });
    if (stage === 'locating') {
      findOriginalFile({ ref, name }).then(
        (copy) => (copy ? playCopy(copy) : setPlayback({ stage: 'streaming' })),
        showFailure,
      );
    } else if (stage === 'downloading' && isOnline) {
      loadCachedFile(getOriginalEntry({ ref, name })).then(playCopy, () =>
        setPlayback({ stage: 'interrupted' }),
      );
    }
  }, [stage, isOnline, ref, name]);

  if (stage === 'local') {
    const source = { uri: playback.uri };
    return (
      <Player key={stage} onFailure={() => setPlayback({ stage: 'failed' })} source={source} />
    );
  }
  if (stage === 'failed') {
    return <NoPreview file={file} onOpenFile={onOpenFile} reason="unplayable" />;
  }
  if (!isOnline && stage !== 'locating') return <NoPreview file={file} reason="not_saved" />;
  if (stage === 'interrupted') {
    const action = { label: 'Retry', onPress: () => setPlayback({ stage: 'locating' }) };
    return <NoPreview action={action} file={file} reason="interrupted" />;
  }
  if (stage !== 'streaming') return <Spinner style={styles.spinner} />;
  return (
    <Player
      key={stage}
      onFailure={() => setPlayback({ stage: 'downloading' })}
      source={getAuthorizedSource(getOriginalFilePath(ref))}
    />
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    backgroundColor: colors.letterbox,
    borderRadius: radii.card,
    flex: 1,
    marginBottom: spacing.gap,
    marginHorizontal: spacing.gutter,
    overflow: 'hidden',
  },
  video: { height: '100%', width: '100%' },
  spinner: { flex: 1 },
}));
