import type {ReactElement} from 'react';

import type {EditorVenue} from '../../../api/generated';
import {FormLoader} from '../../../components/form/FormLoader';
import {Notice} from '../../../components/Notice';
import {editorApi, useVenueEditor} from '../../../features/editor/editorApi';
import {HOURS_FIELD_GROUPS} from '../../../features/editor/hoursLabels';
import {buildHoursValues} from '../../../features/editor/hoursValues';
import {useHoursForm} from '../../../features/editor/useHoursForm';
import {useVersionedUpdate} from '../../../features/editor/useVersionedUpdate';
import {useUkNow} from '../../../features/time/useUkNow';
import type {ScreenProps} from '../../../navigation/routes';
import {useCloseWithToast} from '../common/useCloseWithToast';
import {HoursForm} from './HoursForm';

const TITLE = 'Opening hours';

function VenueHoursForm({venue}: {venue: EditorVenue}): ReactElement {
  const today = useUkNow().date;
  const closeWithToast = useCloseWithToast();
  const [updateHours] = editorApi.useUpdateVenueHoursMutation();
  const form = useHoursForm(venue.openingRules ?? venue.importedRules);
  const {sendUpdate, conflict} = useVersionedUpdate(form, {
    venue,
    findRow: row => row,
    buildValues: ({openingRules, importedRules}) =>
      buildHoursValues(openingRules ?? importedRules, today),
    fieldGroups: HOURS_FIELD_GROUPS,
  });
  return (
    <HoursForm
      form={form}
      title={TITLE}
      submitLabel="Save hours"
      conflict={conflict}
      sendRules={rules =>
        sendUpdate(expectedVersion =>
          updateHours({venueId: venue.id, venueHoursUpdate: {...rules, expectedVersion}}).unwrap(),
        )
      }
      onSuccess={() => closeWithToast('Hours saved')}>
      {venue.importedRules && (
        <Notice
          tone="accent"
          icon="information-outline"
          message="We’ve started from the hours on your page. Check them before you save."
        />
      )}
    </HoursForm>
  );
}

export function EditHoursScreen({route}: ScreenProps<'EditHours'>): ReactElement {
  return (
    <FormLoader title={TITLE} query={useVenueEditor(route.params.venueId)}>
      {venue => <VenueHoursForm venue={venue} />}
    </FormLoader>
  );
}
