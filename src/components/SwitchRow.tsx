import type {ReactElement} from 'react';

import type {IconName} from './Icon';
import {ListRow} from './ListRow';
import {Toggle, type ToggleProps} from './Toggle';

interface SwitchRowProps extends Omit<ToggleProps, 'accessibilityLabel'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
}

export function SwitchRow({value, onValueChange, ...rowProps}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Toggle accessibilityLabel={rowProps.title} value={value} onValueChange={onValueChange} />
      }
    />
  );
}
