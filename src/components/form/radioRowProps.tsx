import type {ComponentProps} from 'react';

import {Icon} from '../Icon';
import type {ListRow} from '../ListRow';

/** Turns a `ListRow` into a radio button. */
export function getRadioRowProps(isSelected: boolean): Partial<ComponentProps<typeof ListRow>> {
  return {
    role: 'radio',
    'aria-checked': isSelected,
    trailing: isSelected ? (
      <Icon name="check-circle" size={24} color="accent" />
    ) : (
      <Icon name="circle-outline" size={24} color="neutral" />
    ),
  };
}
