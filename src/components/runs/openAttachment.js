import { Image } from 'expo-image';

import { adapters } from '../../adapters/registry';
import { formatBytes } from '../../formatting/text';
import { useAction } from '../../hooks/useAction';
import { downloadTemporaryFile } from '../../offline/temporaryDownload';
import { showOverlay } from '../../stores/overlays';
import { createStyles, spacing } from '../../theme';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';

export const isPhoto = (mimeType) => /^image\/(jpeg|png|webp|gif|heic|heif)$/.test(mimeType);

function PhotoSheet({ file, localFile }) {
  const styles = useStyles();
  const [sharePhoto] = useAction(() => adapters.shareSheet.shareFile(localFile));
  return (
    <Sheet
      footer={
        <Button icon="export-variant" label="Share or save" onPress={sharePhoto} variant="soft" />
      }
      isFullHeight
      subtitle={formatBytes(file.sizeBytes)}
      title={file.name}
    >
      <Image
        accessibilityLabel={file.name}
        cachePolicy="none"
        contentFit="contain"
        source={{ uri: localFile.uri }}
        style={styles.photo}
      />
    </Sheet>
  );
}

/** Shows a photo, and hands any other file to the share sheet, which can open or save it. */
export async function openAttachment(file) {
  const localFile = await downloadTemporaryFile(`/files/${file.ref}`, {
    name: file.name,
    mimeType: file.mime,
  });
  if (isPhoto(file.mime)) showOverlay(PhotoSheet, { file, localFile });
  else await adapters.shareSheet.shareFile(localFile);
}

const useStyles = createStyles(() => ({
  photo: { flex: 1, marginHorizontal: spacing.inset },
}));
