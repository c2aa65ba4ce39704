import type {ReactElement} from 'react';

import {Icon, type IconName} from './Icon';
import {ListGroup} from './ListGroup';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue: Value | null;
  isVisible: boolean;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Chooses one of several options, and closes. */
export function OptionSheet<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map(({value, label, description, icon}) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            title={label}
            subtitle={description}
            icon={icon}
            trailing={value === selectedValue && <Icon name="check" color="accent" />}
            onPress={() => {
              sheetProps.onClose();
              onSelect(value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
