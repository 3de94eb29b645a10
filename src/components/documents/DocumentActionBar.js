import { router } from 'expo-router';
import { View } from 'react-native';

import { requireOnline, useAction } from '../../hooks/useAction';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { routes } from '../../navigation/routes';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { ButtonRow, Footer } from '../layout/Footer';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { promptToReplaceFile, promptToRestore } from './versionActions';

export function openEditor(documentId) {
  if (requireOnline()) router.push(routes.editDocument(documentId));
}

function BarItem({ icon, label, href, count }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count ? `${label}, ${count} open` : label}
      onPress={() => router.push(href)}
      style={styles.item}
    >
      <View>
        <Icon name={icon} />
        {count ? (
          <View style={styles.badge}>
            <Text color="onPrimary" isBold variant="badge">
              {count > 99 ? '99+' : count}
            </Text>
          </View>
        ) : null}
      </View>
      <Text adjustsFontSizeToFit color="textSecondary" isBold numberOfLines={1} variant="tab">
        {label}
      </Text>
    </Touchable>
  );
}

/** On a narrow screen it has the shape of a `BarItem`, so that the bar stays one line high. */
function EditButton({ icon, label, hasIconBeside, onPress }) {
  const styles = useStyles();
  if (!useIsNarrow())
    return <Button icon={hasIconBeside && icon} label={label} onPress={onPress} />;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.item, styles.filledItem]}
    >
      <Icon color="onPrimary" name={icon} />
      <Text color="onPrimary" isBold variant="tab">
        {label}
      </Text>
    </Touchable>
  );
}

export function DocumentActionBar({ document }) {
  const styles = useStyles();
  const { id, kind, review, allowedActions } = document;
  const [replaceFile] = useAction(() => promptToReplaceFile(document));
  const editProps =
    kind === 'richtext'
      ? { icon: 'pencil', label: 'Edit', hasIconBeside: true, onPress: () => openEditor(id) }
      : { icon: 'file-replace-outline', label: 'Replace', onPress: replaceFile };
  return (
    <Footer>
      <View style={styles.bar}>
        <BarItem href={routes.versions(id)} icon="history" label="Versions" />
        <BarItem
          count={review.openCommentCount}
          href={routes.comments(id)}
          icon="comment-text-outline"
          label="Comments"
        />
        <BarItem href={routes.approval(id)} icon="check-decagram-outline" label="Approval" />
        <BarItem href={routes.links(id)} icon="link-box-variant-outline" label="Linked" />
        {allowedActions.includes('edit') ? <EditButton {...editProps} /> : null}
      </View>
    </Footer>
  );
}

export function OlderVersionActionBar({ document, number }) {
  async function restoreAndOpen() {
    if (await promptToRestore(document, number)) router.dismissTo(routes.document(document.id));
  }
  const compareHref = routes.compare(document.id, { from: number, to: document.currentVersion });
  return (
    <Footer>
      <ButtonRow>
        <Button
          label={`Compare with v${document.currentVersion}`}
          onPress={() => router.push(compareHref)}
          variant="soft"
        />
        {document.allowedActions.includes('edit') ? (
          <Button icon="restore" label="Restore" onPress={restoreAndOpen} />
        ) : null}
      </ButtonRow>
    </Footer>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', gap: spacing.tight },
  item: {
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
  },
  filledItem: {
    backgroundColor: colors.primary,
    borderRadius: radii.control,
    flexShrink: 0,
    paddingHorizontal: 6,
  },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.round,
    left: 14,
    minWidth: 16,
    paddingHorizontal: 3,
    paddingVertical: 2,
    position: 'absolute',
    top: -5,
  },
}));
