import { router } from 'expo-router';
import { Fragment, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { showActionSheet } from '../../components/overlays/ActionSheet';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { updatePreferences, usePreferences } from '../../stores/preferences';
import { useMembership } from '../../stores/session';
import { createStyles, sizes, spacing } from '../../theme';

const MAX_ANCESTORS_BESIDE_NAME = 2;
const ORDERS = [
  {
    label: 'Newest first',
    icon: 'sort-clock-descending-outline',
    sort: 'updated',
    direction: 'desc',
  },
  {
    label: 'Oldest first',
    icon: 'sort-clock-ascending-outline',
    sort: 'updated',
    direction: 'asc',
  },
  { label: 'Name, A to Z', icon: 'sort-alphabetical-ascending', sort: 'name', direction: 'asc' },
  { label: 'Name, Z to A', icon: 'sort-alphabetical-descending', sort: 'name', direction: 'desc' },
];

function Breadcrumbs({ folder, navigation }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const scrollRef = useRef(null);
  const { companyName, kind, rootFolderId } = useMembership();
  const ancestors = [
    { name: 'Documents', href: navigation.getRootHref(rootFolderId) },
    ...folder.path.map(({ id, name }) => ({ name, href: navigation.getFolderHref(id) })),
  ];
  const rootCaption = kind === 'partner' ? `Shared with you by ${companyName}` : companyName;
  return (
    <ScrollView
      contentContainerStyle={styles.breadcrumbs}
      horizontal
      onContentSizeChange={() =>
        folder.isRoot || scrollRef.current.scrollToEnd({ animated: false })
      }
      ref={scrollRef}
      showsHorizontalScrollIndicator={false}
    >
      {(folder.isRoot ? [] : ancestors).map(({ name, href }) => (
        <Fragment key={href}>
          <Touchable onPress={() => router.dismissTo(href)} role="link" style={styles.control}>
            <Text color="accent" isBold numberOfLines={1} variant="caption">
              {name}
            </Text>
          </Touchable>
          <Icon name="chevron-right" size={16} />
        </Fragment>
      ))}
      {/* The header names a subfolder too, so its name gives way to the ancestors' links. */}
      {(isNarrow && !folder.isRoot) || ancestors.length > MAX_ANCESTORS_BESIDE_NAME ? null : (
        <Text
          color="textSecondary"
          numberOfLines={1}
          style={[styles.current, !folder.isRoot && styles.folderName]}
          variant="caption"
        >
          {folder.isRoot ? rootCaption : folder.name}
        </Text>
      )}
    </ScrollView>
  );
}

function SortButton() {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const folderOrder = usePreferences((preferences) => preferences.folderOrder);
  const actions = ORDERS.map(({ label, icon, sort, direction }) => ({
    label,
    icon,
    isSelected: sort === folderOrder.sort && direction === folderOrder.direction,
    onPress: () => updatePreferences({ folderOrder: { sort, direction } }),
  }));
  const label = `Sort: ${actions.find((action) => action.isSelected).label}`;
  const showOrders = () => showActionSheet({ title: 'Sort by', actions });
  // The icon alone leaves the width to the breadcrumbs.
  if (isNarrow) {
    return <IconButton color="accent" icon="sort" label={label} onPress={showOrders} />;
  }
  return (
    <Touchable aria-label={label} onPress={showOrders} style={styles.control}>
      <Text color="accent" isBold variant="caption">
        {folderOrder.sort === 'name' ? 'Name' : 'Updated'}
      </Text>
      <Icon
        color="accent"
        name={folderOrder.direction === 'asc' ? 'arrow-up' : 'arrow-down'}
        size={15}
      />
    </Touchable>
  );
}

export function FolderToolbar({ folder, navigation }) {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <Breadcrumbs folder={folder} navigation={navigation} />
      {folder.items.length > 0 ? <SortButton /> : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  toolbar: {
    flexDirection: 'row',
    gap: spacing.gap,
    marginTop: -spacing.gap,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
  },
  breadcrumbs: { alignItems: 'center' },
  control: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.tight,
    justifyContent: 'center',
    maxWidth: 180,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.tight,
  },
  current: { paddingHorizontal: spacing.tight },
  folderName: { maxWidth: 140 },
}));
