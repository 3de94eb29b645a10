import { useState } from 'react';

import { ButtonRow } from '../layout/Footer';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { toggleValue } from './filters';

/** Any number of choices among `labels`. Each change applies at once, behind the sheet. */
export function OptionsSheet({ title, labels, initialValues = [], onChange, onClose }) {
  const [values, setValues] = useState(initialValues);

  function changeValues(newValues) {
    setValues(newValues);
    onChange(newValues);
  }

  const footer = (
    <ButtonRow>
      <Button
        disabled={values.length === 0}
        label="Reset"
        onPress={() => changeValues([])}
        variant="soft"
      />
      <Button label="Done" onPress={onClose} />
    </ButtonRow>
  );
  return (
    <Sheet footer={footer} title={title}>
      <ChipRow isWrapped>
        {Object.entries(labels).map(([value, label]) => (
          <Chip
            icon={values.includes(value) ? 'check' : undefined}
            isSelected={values.includes(value)}
            key={value}
            label={label}
            onPress={() => changeValues(toggleValue(values, value))}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
