import { format, isPast } from 'date-fns';
import { useState } from 'react';

import { requireOnline } from '../../hooks/useAction';
import { showOverlay } from '../../stores/overlays';
import { showActionSheet } from '../overlays/ActionSheet';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';
import { DueDateField } from './DueDateField';
import { getDefaultDueDate, listDuePresets } from './dueDates';

function SnoozeSheet({ subtitle, onClose }) {
  const [date, setDate] = useState(getDefaultDueDate);
  const footer = <Button disabled={isPast(date)} label="Snooze" onPress={() => onClose(date)} />;
  return (
    <Sheet footer={footer} subtitle={subtitle} title="Snooze until">
      <DueDateField onChange={setDate} value={date} />
    </Sheet>
  );
}

/** Asks for a time, with one tap for a preset, and calls `onSnooze(date)`. */
export async function showSnoozeMenu(subtitle, onSnooze) {
  if (!requireOnline()) return;
  const presetActions = listDuePresets().map(({ label, icon, date }) => ({
    label,
    icon,
    description: format(date, 'EEE d MMM, H:mm'),
    onPress: () => onSnooze(date),
  }));
  async function pickDate() {
    const date = await showOverlay(SnoozeSheet, { subtitle });
    if (date) await onSnooze(date);
  }
  await showActionSheet({
    title: 'Snooze until',
    subtitle,
    actions: [
      ...presetActions,
      { label: 'Pick a date and time', icon: 'calendar-edit', onPress: pickDate },
    ],
  });
}
