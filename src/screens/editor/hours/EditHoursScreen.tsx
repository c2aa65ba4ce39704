import {type ReactElement, useState} from 'react';

import type {EditorVenue, VenueResponse} from '../../../api/generated';
import {Notice} from '../../../components/Notice';
import {editorApi, useVenueEditor} from '../../../features/editor/editorApi';
import {HOURS_FIELD_GROUPS} from '../../../features/editor/hoursLabels';
import {buildHoursValues, buildRulesFromIntervals} from '../../../features/editor/hoursValues';
import {useHoursForm} from '../../../features/editor/useHoursForm';
import {useVersionedUpdate} from '../../../features/editor/useVersionedUpdate';
import {useUkNow} from '../../../features/time/useUkNow';
import {useVenue} from '../../../features/venues/venuesApi';
import type {ScreenProps} from '../../../navigation/routes';
import {FormLoader} from '../shared/FormLoader';
import {useCloseWithToast} from '../shared/useCloseWithToast';
import {HoursForm} from './HoursForm';

const TITLE = 'Opening hours';

interface VenueHoursFormProps {
  venue: EditorVenue;
  page: VenueResponse | undefined;
}

function VenueHoursForm({venue, page}: VenueHoursFormProps): ReactElement {
  const today = useUkNow().date;
  const closeWithToast = useCloseWithToast();
  const [updateHours] = editorApi.useUpdateVenueHoursMutation();
  const [importedRules] = useState(() =>
    venue.openingRules === null && page ? buildRulesFromIntervals(page) : null,
  );
  const form = useHoursForm(venue.openingRules ?? importedRules);
  const {sendUpdate, conflict} = useVersionedUpdate(form, {
    venue,
    findRow: row => row,
    buildValues: ({openingRules}) => buildHoursValues(openingRules ?? importedRules, today),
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
      {importedRules && (
        <Notice
          tone="accent"
          icon="information-outline"
          message="We’ve started from the hours listed for this week. Check them before you save."
        />
      )}
    </HoursForm>
  );
}

export function EditHoursScreen({route}: ScreenProps<'EditHours'>): ReactElement {
  const editor = useVenueEditor(route.params.venueId);
  const page = useVenue(route.params.venueId);
  // Imported hours are on the public page only.
  const awaitsPage = editor.data?.openingRules === null && !page.data && !page.error;
  return (
    <FormLoader title={TITLE} query={awaitsPage ? {...editor, data: undefined} : editor}>
      {venue => <VenueHoursForm venue={venue} page={page.data} />}
    </FormLoader>
  );
}
