import type {ComponentProps, ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';

import {TextField} from '../../components/form/TextField';
import {MAX_NOTE_LENGTH} from '../../features/corrections/schemas';

export function NoteField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof TextField<Values, Output>>,
): ReactElement {
  return <TextField multiline characterLimit={MAX_NOTE_LENGTH} {...props} />;
}
