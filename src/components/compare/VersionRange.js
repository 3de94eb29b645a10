import { View } from 'react-native';

import { getVersionsResource } from '../../api/versions';
import { formatShortMoment } from '../../formatting/dates';
import { joinDetails } from '../../formatting/text';
import { showOverlay } from '../../stores/overlays';
import { useActiveResource } from '../../stores/useResource';
import { createStyles, radii, spacing } from '../../theme';
import { VersionRow } from '../documents/VersionRow';
import { CardList } from '../layout/CardList';
import { ResourceView } from '../layout/ResourceView';
import { Sheet } from '../overlays/Sheet';
import { Checkmark } from '../ui/Checkmark';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function VersionPickerSheet({ documentId, title, selectedNumber, onClose }) {
  const resource = useActiveResource(getVersionsResource(documentId));
  const renderVersion = (version) => (
    <VersionRow
      accessory={<Checkmark isChecked={version.number === selectedNumber} />}
      aria-checked={version.number === selectedNumber}
      isCurrent={version === resource.data.items[0]}
      onPress={() => onClose(version.number)}
      role="radio"
      version={version}
    />
  );
  return (
    <Sheet isFullHeight title={title}>
      <ResourceView onBack={onClose} resource={resource}>
        {({ items }) => (
          <CardList
            renderItem={renderVersion}
            resource={resource}
            sections={[{ key: 'versions', items }]}
          />
        )}
      </ResourceView>
    </Sheet>
  );
}

/** The two compared versions. Each opens a picker; `onChange` receives `{ from }` or `{ to }`. */
export function VersionRange({ documentId, diff, currentVersion, lastReadVersion, onChange }) {
  const styles = useStyles();

  function renderSide(side, label, { number, author, createdAt }) {
    const remark = { [lastReadVersion]: ' (last read)', [currentVersion]: ' (current)' }[number];
    async function pickVersion() {
      const props = { documentId, title: `Compare ${side}`, selectedNumber: number };
      const pickedNumber = await showOverlay(VersionPickerSheet, props);
      if (pickedNumber) onChange({ [side]: pickedNumber });
    }
    return (
      <Touchable aria-label={`${label} v${number}`} onPress={pickVersion} style={styles.side}>
        <Text color="textSecondary" variant="metadata">
          {label}
          {remark}
        </Text>
        <View style={styles.number}>
          <Text role="none" variant="subheading">
            v{number}
          </Text>
          <Icon color="text" name="chevron-down" size={20} />
        </View>
        <Text color="textSecondary" numberOfLines={2} variant="metadata">
          {joinDetails(author.displayName.split(' ')[0], formatShortMoment(createdAt))}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {renderSide('from', 'From', diff.fromVersion)}
      <Icon name="arrow-right" size={20} style={styles.arrow} />
      {renderSide('to', 'To', diff.toVersion)}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  arrow: { alignSelf: 'center' },
  side: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    flex: 1,
    justifyContent: 'flex-end',
    paddingLeft: spacing.inset,
    paddingRight: spacing.gap,
    paddingVertical: 10,
  },
  number: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
}));
