import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';

import {TextField} from '../../../components/form/TextField';
import type {LocationValues} from '../../../features/editor/locationSchema';
import {PinFields} from './PinFields';

/** The fields of `locationSchema`, for the form of the enclosing `FormProvider`. */
export function LocationFields(): ReactElement {
  const {control, setFocus} = useFormContext<LocationValues>();
  return (
    <>
      <TextField
        control={control}
        name="address"
        label="Street address"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('town')}
      />
      <TextField
        control={control}
        name="town"
        label="Town or city"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('postcode')}
      />
      <PinFields />
    </>
  );
}
