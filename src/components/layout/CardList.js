import { use, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { Divider } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Spinner } from '../ui/Spinner';
import { SheetContext, useBottomClearance } from './Screen';
import { ScreenScrollView, useScrollProps } from './ScreenScrollView';
import { useScrollRestoration } from './useScrollRestoration';
import { VirtualList } from './VirtualList';

function flattenSections(sections) {
  return sections
    .filter((section) => section.items.length > 0)
    .flatMap((section) => [
      ...(section.title ? [{ key: section.key, section }] : []),
      ...section.items.map((item, index) => ({
        key: `${section.key}/${item.id ?? index}`,
        section,
        item,
        isFirst: index === 0,
        isLast: index === section.items.length - 1,
      })),
    ]);
}

/**
 * A virtualized list that draws each section as a card. A section is `{ key, items }` with an
 * optional `title`, `isMinor` and `action` for its header. `resource` adds pull to refresh and
 * paging. `empty` is drawn under `header` when no section has items.
 */
export function CardList({ ref, sections, renderItem, resource, header, empty, ...listProps }) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  // The cards do not show on a sheet, so there the rows align with its title.
  const paddingHorizontal = use(SheetContext) ? 0 : spacing.gutter;
  const scrollProps = useScrollProps(resource);
  const listRef = useRef(null);
  const restorationProps = useScrollRestoration(listRef);
  useImperativeHandle(ref, () => listRef.current);
  const rows = flattenSections(sections);

  if (rows.length === 0) {
    return (
      <ScreenScrollView resource={resource}>
        {header}
        {empty}
      </ScreenScrollView>
    );
  }

  function renderRow({ item: { section, item, isFirst, isLast } }) {
    if (!item) {
      return (
        <SectionHeader
          action={section.action}
          hasNoGap
          isMinor={section.isMinor}
          title={section.title}
        />
      );
    }
    return (
      <View style={isLast && styles.sectionEnd}>
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {isFirst ? null : <Divider isInset />}
          {renderItem(item, section)}
        </View>
      </View>
    );
  }

  const isLoadingMore = resource?.data?.nextCursor && !resource.error;
  return (
    <VirtualList
      contentContainerStyle={{ paddingBottom, paddingHorizontal }}
      data={rows}
      getItemType={(row) => (row.item ? (row.item.type ?? 'item') : 'header')}
      keyExtractor={(row) => row.key}
      ListFooterComponent={isLoadingMore ? <Spinner style={styles.spinner} /> : null}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      // The default keeps the first row in place, which hides rows that arrive above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={resource?.loadMore}
      onEndReachedThreshold={1.5}
      ref={listRef}
      renderItem={renderRow}
      {...restorationProps}
      {...scrollProps}
      {...listProps}
    />
  );
}

const useStyles = createStyles((colors) => ({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  // The padding equals the other rows' divider: FlashList ignores a 1-point error in a row's height.
  firstRow: { paddingTop: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  sectionEnd: { paddingBottom: spacing.gap },
  spinner: { padding: spacing.gutter },
}));
