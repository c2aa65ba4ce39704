import {randomUUID} from 'node:crypto';

import type {ApiClient} from './ApiClient';
import type {AppDriver} from './AppDriver';

/** Far from the areas that other tests search. */
const LERWICK = {town: 'Lerwick', lat: 60.155, lng: -1.149};

/** Creates a venue that no other test reads. `editor` is signed in as the demo moderator. */
export async function createEditableVenue(
  api: ApiClient,
): Promise<{editor: ApiClient; venueId: string}> {
  const editor = await api.signIn('moderator@example.com');
  const {body} = await editor.callEndpoint('createVenue', {
    venueCreate: {id: randomUUID(), name: 'Sixareen Boat Store', type: 'museum', ...LERWICK},
  });
  return {editor, venueId: body.id};
}

/** Sets the field `label` to a `YYYY-MM-DD` date or an `HH:MM` time. */
export async function pickDateTime(app: AppDriver, label: string, value: string): Promise<void> {
  await app.pressControl(new RegExp(`^${label}: `));
  await app.page.getByRole('dialog').getByRole('textbox').fill(value);
  await app.pressControl('Done');
}
