import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

/** A heading with one switch for each of `names`. `options` maps a name to its label and icon. */
export function SwitchGroup({ title, names, options, selectedNames, onChange }) {
  const toggleName = (toggledName, isOn) =>
    onChange(names.filter((name) => (name === toggledName ? isOn : selectedNames.includes(name))));
  return (
    <View>
      <Text isBold role="heading">
        {title}
      </Text>
      {names.map((name, index) => (
        <Fragment key={name}>
          {index > 0 ? <Divider /> : null}
          <SwitchRow
            icon={options[name].icon}
            label={options[name].label}
            onValueChange={(isOn) => toggleName(name, isOn)}
            value={selectedNames.includes(name)}
          />
        </Fragment>
      ))}
    </View>
  );
}
