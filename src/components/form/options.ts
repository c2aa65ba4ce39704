import type {FieldValues} from 'react-hook-form';

import type {Option} from '../OptionSheet';
import type {FieldProps} from './fieldProps';

export interface OptionFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output,
  string
> {
  options: readonly Option<string>[];
}

export function buildOptions(labelsByValue: Record<string, string>): Option<string>[] {
  return Object.entries(labelsByValue).map(([value, label]) => ({value, label}));
}
