import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { adapters } from '../../adapters/registry';
import { formatBytes } from '../../formatting/text';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { showActionSheet } from '../overlays/ActionSheet';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tiles';
import { findDraftFileUri } from './draftFiles';
import { isPhoto } from './openAttachment';

function Thumbnail({ directory }) {
  const styles = useStyles();
  const [uri, setUri] = useState();
  useEffect(() => {
    findDraftFileUri(directory).then(setUri);
  }, [directory]);
  return <Image cachePolicy="none" source={uri && { uri }} style={styles.thumbnail} />;
}

function showSourceMenu(onAttach) {
  async function attachPickedFile(pickFiles) {
    const [file] = await pickFiles();
    if (file) await onAttach(file);
  }
  return showActionSheet({
    title: 'Attach a file',
    actions: [
      {
        label: 'Take a photo',
        icon: 'camera-outline',
        onPress: () => attachPickedFile(adapters.filePicker.takePhoto),
      },
      {
        label: 'Choose a file',
        icon: 'file-outline',
        onPress: () => attachPickedFile(adapters.filePicker.pickFiles),
      },
    ],
  });
}

/** `upload` is `{ fraction, cancel }` while `file` is being sent. */
export function AttachmentField({ file, isRequired, upload, disabled, onAttach, onRemove }) {
  const styles = useStyles();
  if (!file) {
    return (
      <Button
        disabled={disabled}
        icon="paperclip"
        label={`Attach a file (${isRequired ? 'required' : 'optional'})`}
        onPress={() => showSourceMenu(onAttach)}
        style={styles.emptyField}
        variant="text"
      />
    );
  }
  return (
    <View style={styles.file}>
      {isPhoto(file.mimeType) ? (
        <Thumbnail directory={file.directory} />
      ) : (
        <IconTile icon="paperclip" />
      )}
      <View style={styles.details}>
        <Text ellipsizeMode="middle" isBold numberOfLines={1}>
          {file.name}
        </Text>
        {upload ? (
          <ProgressBar fraction={upload.fraction} label={`${Math.round(upload.fraction * 100)}%`} />
        ) : (
          <Text color="textSecondary" variant="caption">
            {formatBytes(file.size)}
          </Text>
        )}
      </View>
      <IconButton
        color="textSecondary"
        disabled={disabled && !upload}
        icon="close"
        label={upload ? 'Cancel upload' : 'Remove attachment'}
        onPress={upload ? upload.cancel : onRemove}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  emptyField: {
    borderColor: colors.accentBorder,
    borderStyle: 'dashed',
    borderWidth: 1,
    minHeight: sizes.control,
  },
  file: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1.5,
    flexDirection: 'row',
    paddingLeft: spacing.gap,
    paddingVertical: spacing.gap,
  },
  thumbnail: {
    backgroundColor: colors.surfaceInset,
    borderRadius: radii.pill,
    height: sizes.tile,
    width: sizes.tile,
  },
  details: { flex: 1, marginLeft: spacing.gutter },
}));
