import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';

import type {CoverSource} from '../../../components/CoverImage';
import {TextField} from '../../../components/form/TextField';
import type {EventValues} from '../../../features/editor/eventSchema';
import {MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH} from '../../../features/editor/fieldSchemas';
import {EventImageField} from './EventImageField';

export function DetailsStep({storedCover}: {storedCover: CoverSource}): ReactElement {
  const {control, setFocus} = useFormContext<EventValues>();
  return (
    <>
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What’s the event called?"
        characterLimit={MAX_TITLE_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description')}
      />
      <TextField
        multiline
        control={control}
        name="description"
        label="Description"
        placeholder="What will happen, who is it for, and what does it cost?"
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
      <EventImageField storedCover={storedCover} />
      <TextField
        control={control}
        name="bookingUrl"
        label="Booking link"
        kind="url"
        placeholder="www.example.org/book"
        hint="Leave this empty if people can just turn up."
      />
    </>
  );
}
