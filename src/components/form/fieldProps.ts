import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';

/** Binds a control to a form's field of type `Value`. */
export interface FieldProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}
