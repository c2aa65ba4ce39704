import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type UseFormReturn, useWatch} from 'react-hook-form';

import type {EditorEvent, EditorVenue} from '../../api/generated';
import {useServices} from '../../services/ServicesProvider';
import {useUkNow} from '../time/useUkNow';
import {editorApi} from './editorApi';
import {
  createEventSchema,
  type EventSubmission,
  type EventValues,
  type ImageChange,
} from './eventSchema';
import {buildEventValues, EMPTY_EVENT, listEventFieldGroups} from './eventValues';
import {getUploadErrorMessage} from './photos';
import {useClientId} from './useClientId';
import {type Conflict, useVersionedUpdate} from './useVersionedUpdate';

export interface EventFormOptions {
  venue: EditorVenue;
  /** The event to edit or, with `isDuplicate`, to copy. */
  eventId?: string;
  isDuplicate?: boolean;
}

interface EventFormState {
  form: UseFormReturn<EventValues, unknown, EventSubmission>;
  isNew: boolean;
  storedImageUrl: string | null;
  conflict: Conflict | null;
  /** From 0 to 1, while the image uploads. */
  uploadRatio: number | null;
  /** Set while everything in the form is saved except its image. */
  imageErrorMessage: string | null;
  saveEvent: (submission: EventSubmission) => Promise<void>;
}

export function useEventForm({venue, eventId, isDuplicate}: EventFormOptions): EventFormState {
  const {photoPicker} = useServices();
  const today = useUkNow().date;
  const clientId = useClientId();
  const [createEvent] = editorApi.useCreateEventMutation();
  const [updateEvent] = editorApi.useUpdateEventMutation();
  const [sendEventImage] = editorApi.useSendEventImageMutation();
  const [deleteEventImage] = editorApi.useDeleteEventImageMutation();
  const [uploadRatio, setUploadRatio] = useState<number | null>(null);
  const [imageFailure, setImageFailure] = useState<{message: string; savedJson: string} | null>(
    null,
  );

  const findRow = ({events}: EditorVenue): EditorEvent | undefined =>
    events.find(({id}) => id === eventId);
  const [sourceEvent] = useState(() => findRow(venue));
  const editedEvent = isDuplicate ? undefined : sourceEvent;
  const form = useForm({
    // An event that has ended can still be corrected.
    resolver: zodResolver(
      createEventSchema(editedEvent && editedEvent.endDate < today ? editedEvent.endDate : today),
    ),
    defaultValues: {
      ...(sourceEvent ? buildEventValues(sourceEvent, venue) : EMPTY_EVENT),
      ...(isDuplicate && {startDate: null, endDate: null}),
    },
  });
  const isSavedExceptImage =
    JSON.stringify(useWatch({control: form.control})) === imageFailure?.savedJson;
  const {sendUpdate, conflict} = useVersionedUpdate(form, {
    venue,
    findRow,
    buildValues: buildEventValues,
    fieldGroups: listEventFieldGroups(venue),
  });

  function saveFields({fields, imageChange}: EventSubmission): Promise<EditorEvent> {
    if (editedEvent) {
      return sendUpdate(expectedVersion =>
        updateEvent({eventId: editedEvent.id, eventUpdate: {...fields, expectedVersion}}).unwrap(),
      );
    }
    const imageSourceEventId = imageChange === null ? sourceEvent?.id : null;
    return createEvent({
      venueId: venue.id,
      eventCreate: {...fields, id: clientId, imageSourceEventId},
    }).unwrap();
  }

  async function saveImage(event: EditorEvent, imageChange: ImageChange): Promise<void> {
    if (imageChange === 'remove') {
      await deleteEventImage({eventId: event.id}).unwrap();
    } else if (imageChange !== null) {
      setUploadRatio(0);
      const body = await photoPicker.createUploadBody(imageChange);
      await sendEventImage({eventId: event.id, body, onProgress: setUploadRatio}).unwrap();
    }
  }

  async function saveEvent(submission: EventSubmission): Promise<void> {
    const savedJson = JSON.stringify(form.getValues());
    const event = await saveFields(submission);
    try {
      await saveImage(event, submission.imageChange);
      setImageFailure(null);
    } catch (error) {
      setImageFailure({message: getUploadErrorMessage(error), savedJson});
      throw error;
    } finally {
      setUploadRatio(null);
    }
  }

  return {
    form,
    isNew: editedEvent === undefined,
    storedImageUrl: sourceEvent?.cardImageUrl ?? null,
    conflict,
    uploadRatio,
    imageErrorMessage: isSavedExceptImage ? imageFailure.message : null,
    saveEvent,
  };
}
