import {type ReactElement, type ReactNode, useState} from 'react';
import {FormProvider} from 'react-hook-form';

import type {OpeningRules} from '../../../api/generated';
import {FormScreen} from '../../../components/form/FormScreen';
import {useFormSubmission} from '../../../components/form/useFormSubmission';
import {Segments} from '../../../components/Segments';
import type {HoursValues} from '../../../features/editor/hoursSchema';
import type {HoursFormState} from '../../../features/editor/useHoursForm';
import type {Conflict} from '../../../features/editor/useVersionedUpdate';
import {ConflictSheet} from '../common/ConflictSheet';
import {SeasonsSegment} from './SeasonsSegment';
import {SpecialDatesSegment} from './SpecialDatesSegment';
import {WeeklySegment} from './WeeklySegment';

const SEGMENTS = [
  {value: 'weekly', label: 'Weekly', fieldNames: ['hours', 'bankHolidays', 'lastEntryMinutes']},
  {value: 'seasons', label: 'Seasons', fieldNames: ['seasons']},
  {value: 'exceptions', label: 'Special dates', fieldNames: ['exceptions']},
];

interface HoursFormProps {
  /** From `useHoursForm(initialRules)`. */
  form: HoursFormState;
  title: string;
  submitLabel: string;
  /** Rejects with an `ApiError`. */
  sendRules: (rules: OpeningRules) => Promise<unknown>;
  onSuccess: () => void;
  conflict?: Conflict | null;
  /** Shown above the fields of every segment. */
  children?: ReactNode;
}

function listSegmentsOf(fieldNames: string[]): typeof SEGMENTS {
  return SEGMENTS.filter(segment => segment.fieldNames.some(name => fieldNames.includes(name)));
}

/** A seasonal venue's empty week would look as if its hours were missing. */
function getInitialSegment({hours, seasons}: HoursValues): string {
  return hours.length === 0 && seasons.length > 0 ? 'seasons' : 'weekly';
}

/** The whole screen of the opening hours form, for owners and for suggested corrections. */
export function HoursForm({
  form,
  sendRules,
  onSuccess,
  conflict,
  children,
  ...screenProps
}: HoursFormProps): ReactElement {
  const [segment, setSegment] = useState(getInitialSegment(form.getValues()));
  const submission = useFormSubmission(form, {
    sendRequest: sendRules,
    onSuccess,
    onInvalid: fieldNames => setSegment(listSegmentsOf(fieldNames)[0]?.value ?? segment),
  });
  const invalidLabels = listSegmentsOf(Object.keys(form.formState.errors)).map(({label}) => label);
  const errorMessage =
    invalidLabels.length > 0
      ? `Check the hours under ${invalidLabels.join(' and ')}.`
      : submission.errorMessage;
  return (
    <FormProvider {...form}>
      <FormScreen
        {...screenProps}
        submission={{...submission, errorMessage}}
        sectionKey={segment}
        subheader={<Segments options={SEGMENTS} selectedValue={segment} onSelect={setSegment} />}>
        {children}
        {segment === 'weekly' && <WeeklySegment />}
        {segment === 'seasons' && <SeasonsSegment />}
        {segment === 'exceptions' && <SpecialDatesSegment />}
        {conflict && <ConflictSheet conflict={conflict} onMerged={submission.submitForm} />}
      </FormScreen>
    </FormProvider>
  );
}
