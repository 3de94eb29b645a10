import { formatMoment } from '../../formatting/dates';
import { useAction } from '../../hooks/useAction';
import { createStyles, sizes } from '../../theme';
import { ListRow } from '../ui/ListRow';
import { Pill, PillRow } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { openAttachment } from './openAttachment';
import { StepMarker } from './StepMarker';

function AttachmentButton({ file }) {
  const styles = useStyles();
  const [openFile] = useAction(() => openAttachment(file));
  return (
    <Touchable aria-label={`Open ${file.name}`} onPress={openFile} style={styles.attachment}>
      <Pill icon="paperclip" label={file.name} />
    </Touchable>
  );
}

export function StepLogRow({ stepLog }) {
  return (
    <ListRow isTopAligned leading={<StepMarker isDone order={stepLog.order} />}>
      <Text isBold>{stepLog.title}</Text>
      <Text color="textSecondary" selectable variant="caption">
        {stepLog.note}
      </Text>
      <PillRow>
        {stepLog.file ? <AttachmentButton file={stepLog.file} /> : null}
        <Text color="textSecondary" variant="metadata">
          {formatMoment(stepLog.at)}
        </Text>
      </PillRow>
    </ListRow>
  );
}

const useStyles = createStyles(() => ({
  // The negative margin gives the pill a full touch target without adding to the row's height.
  attachment: {
    justifyContent: 'center',
    marginVertical: -10,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
}));
