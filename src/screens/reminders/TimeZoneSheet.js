import { useState } from 'react';

import { getTimeZonesResource } from '../../api/notifications';
import { CardList } from '../../components/layout/CardList';
import { ResourceView } from '../../components/layout/ResourceView';
import { Sheet } from '../../components/overlays/Sheet';
import { formatTimeZone } from '../../components/reminders/labels';
import { EmptyState } from '../../components/ui/EmptyState';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { SearchField } from '../../components/ui/SearchField';
import { getPhoneTimeZone } from '../../formatting/dates';
import { joinDetails } from '../../formatting/text';
import { useActiveResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';

/** The matching zones, with the current one and the phone's first. */
function filterTimeZones(timeZones, query, currentId) {
  const words = query.trim().toLowerCase().split(/\s+/);
  const matches = timeZones.filter(({ id }) =>
    words.every((word) => id.toLowerCase().includes(word)),
  );
  const firstIds = [currentId, getPhoneTimeZone()];
  return [
    ...matches.filter(({ id }) => firstIds.includes(id)),
    ...matches.filter(({ id }) => !firstIds.includes(id)),
  ];
}

/** Closes with the IANA name of the chosen time zone. */
export function TimeZoneSheet({ value, onClose }) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const resource = useActiveResource(getTimeZonesResource());

  const renderTimeZone = ({ id, utcOffset }) => (
    <ListRow
      accessory={id === value ? <Icon color="accent" name="check" /> : null}
      aria-selected={id === value}
      leading={<Icon name="earth" size={24} style={styles.icon} />}
      onPress={() => onClose(id)}
      subtitle={joinDetails(id.includes('/') && id.split('/')[0], `UTC${utcOffset}`)}
      title={formatTimeZone(id)}
    />
  );
  return (
    <Sheet isFullHeight title="Time zone">
      <SearchField
        label="Search cities"
        onChangeText={setQuery}
        placeholder="Search cities"
        style={styles.search}
        value={query}
      />
      <ResourceView resource={resource}>
        {({ items }) => (
          <CardList
            empty={<EmptyState icon="earth" message="Try the nearest big city." title="No match" />}
            renderItem={renderTimeZone}
            sections={[{ key: 'zones', items: filterTimeZones(items, query, value) }]}
          />
        )}
      </ResourceView>
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  search: { marginBottom: spacing.gap, marginHorizontal: spacing.inset },
  icon: { marginHorizontal: spacing.gap },
}));
