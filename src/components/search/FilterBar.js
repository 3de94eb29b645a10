import { Keyboard } from 'react-native';

import { useMembership } from '../../stores/session';
import { Chip, ChipRow } from '../ui/Chip';
import {
  chooseApprovalStatuses,
  chooseAuthor,
  chooseDate,
  chooseFolder,
  chooseTypes,
} from './filterMenus';
import { describeFilter, dropFilter, RELATION_LABELS, toggleValue } from './filters';

// A chip with `isRemovable` holds one value, and a tap on it then removes the filter.
const MENU_CHIPS = [
  { name: 'type', label: 'Type', showMenu: chooseTypes },
  { name: 'date', label: 'Date', showMenu: chooseDate },
  { name: 'folder', label: 'Folder', showMenu: chooseFolder, isRemovable: true },
  { name: 'author', label: 'Author', showMenu: chooseAuthor, isRemovable: true },
  { name: 'approval_status', label: 'Approval', showMenu: chooseApprovalStatuses },
];

export function FilterBar({ filters, onChange }) {
  const { timeZone, rootFolderId } = useMembership();

  function renderMenuChip({ name, label, showMenu, isRemovable }) {
    const value = describeFilter(filters, name, timeZone);
    const removesFilter = Boolean(value) && isRemovable;
    function handlePress() {
      if (removesFilter) return onChange(dropFilter(filters, name));
      Keyboard.dismiss();
      return showMenu({ filters, timeZone, rootFolderId, onChange });
    }
    return (
      <Chip
        aria-label={value ? `${removesFilter ? 'Remove filter' : label}: ${value}` : label}
        isSelected={Boolean(value)}
        key={name}
        label={value || label}
        onPress={handlePress}
        trailingIcon={removesFilter ? 'close' : 'chevron-down'}
      />
    );
  }

  return (
    <ChipRow>
      {Object.entries(RELATION_LABELS).map(([relation, label]) => (
        <Chip
          isSelected={Boolean(filters.filters?.includes(relation))}
          key={relation}
          label={label}
          onPress={() => onChange({ ...filters, filters: toggleValue(filters.filters, relation) })}
        />
      ))}
      {MENU_CHIPS.map(renderMenuChip)}
    </ChipRow>
  );
}
