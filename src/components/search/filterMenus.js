/** The sheet of each filter. Each takes `{ filters, timeZone, rootFolderId, onChange }`. */
import { subMonths } from 'date-fns';

import { getAuthorsResource } from '../../api/companies';
import { getCalendarDay } from '../../formatting/timeZones';
import { showOverlay } from '../../stores/overlays';
import { pickFolder } from '../items/FolderPickerSheet';
import { pickMember } from '../members/MemberPickerSheet';
import { showActionSheet } from '../overlays/ActionSheet';
import { pickDateRange } from '../overlays/DateRangeSheet';
import { APPROVAL_LABELS, createDateRange, DATE_PRESETS, dropFilter, TYPE_LABELS } from './filters';
import { OptionsSheet } from './OptionsSheet';

function showOptions({ filters, onChange }, field, sheetProps) {
  return showOverlay(OptionsSheet, {
    initialValues: filters[field],
    onChange: (values) => onChange({ ...filters, [field]: values }),
    ...sheetProps,
  });
}

export const chooseTypes = (context) =>
  showOptions(context, 'type', { title: 'Type', labels: TYPE_LABELS });

export const chooseApprovalStatuses = (context) =>
  showOptions(context, 'approvalStatus', { title: 'Approval', labels: APPROVAL_LABELS });

export function chooseDate({ filters, timeZone, onChange }) {
  const { updatedWithinDays, updatedFrom, updatedTo } = filters;
  const setDate = (fields) => onChange({ ...dropFilter(filters, 'date'), ...fields });

  async function chooseRange() {
    const range = await pickDateRange({
      firstDay: updatedFrom ? getCalendarDay(updatedFrom, timeZone) : subMonths(new Date(), 1),
      lastDay: updatedTo ? getCalendarDay(updatedTo, timeZone) : new Date(),
    });
    if (range) setDate(createDateRange(range, timeZone));
  }

  return showActionSheet({
    title: 'Last updated',
    actions: [
      {
        label: 'Any date',
        icon: 'calendar-blank-outline',
        isSelected: !updatedWithinDays && !updatedFrom && !updatedTo,
        onPress: () => setDate({}),
      },
      ...DATE_PRESETS.map(({ dayCount, label }) => ({
        label,
        icon: 'calendar-clock-outline',
        isSelected: dayCount === updatedWithinDays,
        onPress: () => setDate({ updatedWithinDays: dayCount }),
      })),
      {
        label: 'Choose dates',
        icon: 'calendar-range-outline',
        isSelected: Boolean(updatedFrom || updatedTo),
        onPress: chooseRange,
      },
    ],
  });
}

export async function chooseFolder({ filters, rootFolderId, onChange }) {
  const folder = await pickFolder({
    title: 'Search in a folder',
    confirmLabel: 'Search here',
    // A search without the filter already covers the root.
    currentFolderId: rootFolderId,
  });
  if (folder) onChange({ ...filters, folderId: folder.id, folderName: folder.name });
}

export async function chooseAuthor({ filters, onChange }) {
  const member = await pickMember({ title: 'Created by', getResource: getAuthorsResource });
  if (member) onChange({ ...filters, authorId: member.id, authorName: member.displayName });
}
