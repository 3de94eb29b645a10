import { isToday, isYesterday } from 'date-fns';

import { formatShortMoment } from '../../formatting/dates';
import { APPROVAL_STATUSES, formatPath, joinDetails } from '../../formatting/text';
import { createStyles, radii } from '../../theme';
import { useVideoPrefetch } from '../files/useVideoPrefetch';
import { playSelectionHaptic } from '../ui/haptics';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Pill, PillRow } from '../ui/Pill';
import { Text } from '../ui/Text';
import { ItemTile } from '../ui/Tiles';

function Segments({ segments }) {
  const styles = useStyles();
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text color="text" key={index} style={styles.match} testID="highlight">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

function describeDocument({ currentVersion, updatedAt, savedAt, savedVersion }) {
  if (!savedAt) return joinDetails(`v${currentVersion}`, formatShortMoment(updatedAt));
  const moment = formatShortMoment(savedAt);
  const isRelative = isToday(savedAt) || isYesterday(savedAt);
  return joinDetails(`v${savedVersion}`, `Saved ${isRelative ? moment.toLowerCase() : moment}`);
}

function listPills(hit, isOffline) {
  const { source, pageNumber, isScanned } = hit.match ?? {};
  const isUnsaved = isOffline && hit.type === 'document' && !hit.savedAt;
  return [
    hit.isMine && { label: 'Yours', tone: 'accent' },
    hit.isFollowed && !hit.isMine && { label: 'Following', icon: 'bell-outline', tone: 'accent' },
    source === 'comment' && { label: 'In a comment', icon: 'comment-text-outline' },
    source === 'file_name' && { label: 'File name', icon: 'paperclip' },
    pageNumber && hit.documentType !== 'image' && { label: `Page ${pageNumber}` },
    isScanned && { label: 'Scanned text', icon: 'text-recognition' },
    APPROVAL_STATUSES[hit.approvalStatus],
    isUnsaved && { label: 'Title only', icon: 'cloud-off-outline' },
  ].filter(Boolean);
}

export function HitRow({ hit, isOffline, onPress, onShowMenu }) {
  const styles = useStyles();
  useVideoPrefetch(hit);
  const pills = listPills(hit, isOffline);
  const commentAuthor = hit.match?.commentAuthor?.displayName.split(' ')[0];
  return (
    <>
      <ListRow
        isTopAligned
        leading={<ItemTile item={hit} />}
        onLongPress={() => {
          playSelectionHaptic();
          onShowMenu();
        }}
        onPress={onPress}
      >
        <Text isBold numberOfLines={2} style={styles.besideMenu}>
          <Segments segments={hit.titleSegments} />
        </Text>
        <Text color="textSecondary" numberOfLines={2} style={styles.besideMenu} variant="metadata">
          {joinDetails(formatPath(hit.path), hit.type === 'document' && describeDocument(hit))}
        </Text>
        {hit.snippetSegments.length > 0 ? (
          <Text color="textSecondary" numberOfLines={3} style={styles.snippet} variant="caption">
            {commentAuthor ? `${commentAuthor}: “` : null}
            <Segments segments={hit.snippetSegments} />
            {commentAuthor ? '”' : null}
          </Text>
        ) : null}
        {pills.length > 0 ? (
          <PillRow>
            {pills.map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
          </PillRow>
        ) : null}
      </ListRow>
      <IconButton
        color="textSecondary"
        icon="dots-vertical"
        label={`More for ${hit.title}`}
        onPress={onShowMenu}
        style={styles.menu}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  match: { backgroundColor: colors.highlight, borderRadius: radii.mark },
  // The menu button lies over the row's corner, which leaves the snippet the full width.
  menu: { position: 'absolute', right: 0, top: 6 },
  besideMenu: { marginRight: 22 },
  snippet: { marginTop: 3 },
}));
