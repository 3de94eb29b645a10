import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { IconTile } from '../../components/ui/Tiles';
import { formatBytes } from '../../formatting/text';
import { removeUpload, retryUpload } from '../../stores/uploads';

function describeProgress({ status, fraction, file }) {
  if (status === 'waiting') return 'Waiting';
  if (!file.size) return `${Math.round(fraction * 100)}%`;
  return `${formatBytes(Math.round(file.size * fraction))} of ${formatBytes(file.size)}`;
}

export function UploadRow({ upload }) {
  const { id, file, error } = upload;
  const controls = (
    <>
      {error && error.code !== 'file_too_large' ? (
        <Button
          aria-label={`Retry ${file.name}`}
          label="Retry"
          onPress={() => retryUpload(id)}
          variant="text"
        />
      ) : null}
      <IconButton
        color="textSecondary"
        // Once the file is stored, the document is being created and cannot be called back.
        disabled={Boolean(upload.fileRef) && !error}
        icon="close"
        label={`${error ? 'Dismiss' : 'Cancel'} ${file.name}`}
        onPress={() => removeUpload(id)}
      />
    </>
  );
  return (
    <ListRow
      leading={
        error ? (
          <IconTile icon="alert-circle-outline" tone="error" />
        ) : (
          <IconTile icon="tray-arrow-up" />
        )
      }
      title={file.name}
      trailing={controls}
    >
      {error ? (
        <Text color="error" variant="caption">
          {getErrorMessage(error)}
        </Text>
      ) : (
        <ProgressBar fraction={upload.fraction} label={describeProgress(upload)} />
      )}
    </ListRow>
  );
}
