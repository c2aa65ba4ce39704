import {type ReactElement, useState} from 'react';
import {FormProvider} from 'react-hook-form';

import {Button} from '../../../components/Button';
import {FormLoader} from '../../../components/form/FormLoader';
import {FormScreen} from '../../../components/form/FormScreen';
import {StepIndicator} from '../../../components/form/StepIndicator';
import {useFormSubmission} from '../../../components/form/useFormSubmission';
import {useVenueEditor} from '../../../features/editor/editorApi';
import {EVENT_STEPS, findStepIndex} from '../../../features/editor/eventValues';
import {type EventFormOptions, useEventForm} from '../../../features/editor/useEventForm';
import {useDebouncedValue} from '../../../features/time/useDebouncedValue';
import type {ScreenProps} from '../../../navigation/routes';
import {ConflictSheet} from '../common/ConflictSheet';
import {useCloseWithToast} from '../common/useCloseWithToast';
import {DatesStep} from './DatesStep';
import {DetailsStep} from './DetailsStep';
import {LocationStep} from './LocationStep';

const STEP_LABELS = EVENT_STEPS.map(({label}) => label);
const DOUBLE_TAP_TIMEOUT_MS = 400;

function EventForm({title, ...options}: EventFormOptions & {title: string}): ReactElement {
  const {venue} = options;
  const closeWithToast = useCloseWithToast();
  const {form, isNew, storedImageUrl, conflict, uploadRatio, imageErrorMessage, saveEvent} =
    useEventForm(options);
  const [stepIndex, setStepIndex] = useState(0);
  const isLastStep = stepIndex === EVENT_STEPS.length - 1;
  // Publish replaces Next, so a double tap would otherwise skip the last step and notify followers.
  const hasStepJustChanged = useDebouncedValue(stepIndex, DOUBLE_TAP_TIMEOUT_MS) !== stepIndex;
  const closeForm = (): void => closeWithToast(isNew ? 'Event published' : 'Event saved');
  const submission = useFormSubmission(form, {
    sendRequest: saveEvent,
    onSuccess: closeForm,
    onInvalid: showInvalidStep,
  });

  function showInvalidStep(fieldNames: string[]): void {
    const invalidIndex = findStepIndex(fieldNames);
    if (invalidIndex >= 0) {
      setStepIndex(invalidIndex);
    }
  }

  async function openStep(index: number): Promise<void> {
    const fieldNames = EVENT_STEPS.slice(0, index).flatMap(step => step.fieldNames);
    if (index <= stepIndex || (await form.trigger(fieldNames, {shouldFocus: true}))) {
      setStepIndex(index);
    } else {
      showInvalidStep(fieldNames.filter(name => form.getFieldState(name).invalid));
    }
  }

  function getSubmitLabel(): string {
    if (uploadRatio !== null) {
      return `Image ${Math.round(uploadRatio * 100)}%`;
    }
    if (imageErrorMessage !== null) {
      return 'Try again';
    }
    return isNew ? 'Publish' : 'Save';
  }

  return (
    <FormScreen
      title={title}
      submitLabel={isLastStep ? getSubmitLabel() : 'Next'}
      submission={{
        submitForm: isLastStep ? submission.submitForm : () => openStep(stepIndex + 1),
        isSubmitting: submission.isSubmitting,
        errorMessage:
          imageErrorMessage === null
            ? submission.errorMessage
            : `Your event is ${isNew ? 'published' : 'saved'}, but its image isn’t. ${imageErrorMessage}`,
        hasUnsavedChanges: submission.hasUnsavedChanges && imageErrorMessage === null,
      }}
      isSubmitDisabled={isNew && isLastStep && hasStepJustChanged}
      sectionKey={STEP_LABELS[stepIndex]}
      subheader={
        <StepIndicator labels={STEP_LABELS} currentIndex={stepIndex} onSelect={openStep} />
      }
      secondaryAction={
        imageErrorMessage === null ? (
          stepIndex > 0 && (
            <Button
              label="Previous"
              variant="secondary"
              isDisabled={submission.isSubmitting}
              onPress={() => openStep(stepIndex - 1)}
            />
          )
        ) : (
          <Button label="Skip image" variant="secondary" onPress={closeForm} />
        )
      }>
      <FormProvider {...form}>
        {stepIndex === 0 && (
          <DetailsStep storedCover={{id: venue.id, subject: venue.subject, url: storedImageUrl}} />
        )}
        {stepIndex === 1 && <DatesStep />}
        {stepIndex === 2 && <LocationStep venue={venue} />}
      </FormProvider>
      {conflict && <ConflictSheet conflict={conflict} onMerged={submission.submitForm} />}
    </FormScreen>
  );
}

export function EditEventScreen({route}: ScreenProps<'EditEvent'>): ReactElement {
  const {venueId, ...source} = route.params;
  const title = source.eventId === undefined || source.isDuplicate ? 'New event' : 'Edit event';
  return (
    <FormLoader title={title} query={useVenueEditor(venueId)}>
      {venue => <EventForm title={title} venue={venue} {...source} />}
    </FormLoader>
  );
}
