import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {VISITOR_EMAIL} from '../../../dev/testing/accounts';
import {getDemoEventId} from '../../../dev/testing/demoEventIds';
import {getDemoVenueId} from '../../../dev/testing/demoIds';
import {MUSEUM_ID} from '../../../dev/testing/feed';
import {advanceTime, launchAppAtPath, pressControl} from '../../../dev/testing/launchApp';

const BANNER_LABEL = 'Notification: New at Ouse River Museum, Lanterns on the Quay';
const eventId = getDemoEventId('Lanterns on the Quay');

async function launchWithPush(path = 'settings') {
  const environment = await launchAppAtPath(path, {signedInAs: VISITOR_EMAIL});
  await advanceTime(100);
  await act(() =>
    environment.services.push.emitMessage({
      title: 'New at Ouse River Museum',
      body: 'Lanterns on the Quay',
      venueId: MUSEUM_ID,
      eventId,
      link: null,
    }),
  );
  return environment;
}

it('opens the event', async () => {
  await launchWithPush();

  await pressControl(BANNER_LABEL);

  expect(await screen.findByText(/^The warehouse opens after dark/)).toBeVisible();
});

it('marks the opened event’s feed item read', async () => {
  const {api} = await launchWithPush();

  await pressControl(BANNER_LABEL);
  await screen.findByText(/^The warehouse opens after dark/);

  expect(api.database.feedItems.find(item => item.refId === eventId).read).toBe(true);
});

it('returns to the event page that was open', async () => {
  await launchWithPush(`e/${getDemoEventId('Night Photography in the Roundhouse')}`);
  await pressControl(BANNER_LABEL);
  await screen.findByText(/^The warehouse opens after dark/);

  await pressControl('Back');

  expect(await screen.findByText(/^Three hours with the engines/)).toBeVisible();
});

it('is announced to a screen reader', async () => {
  await launchWithPush();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(BANNER_LABEL);
});

it('can be dismissed', async () => {
  await launchWithPush();

  await pressControl('Dismiss notification');

  expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();
});

it('refreshes an open Venue page after a claim update, without a banner', async () => {
  const venueId = getDemoVenueId('The Old Observatory');
  const {api, services} = await launchAppAtPath(`v/${venueId}`, {signedInAs: VISITOR_EMAIL});
  await screen.findByRole('button', {name: 'Save The Old Observatory'});
  await advanceTime(100);

  api.database.venues.find(venue => venue.id === venueId).ownerEmails = [VISITOR_EMAIL];
  await act(() => services.liveConnection.emitEvent({type: 'update', topics: ['claim']}));

  expect(await screen.findByText('Verified')).toBeVisible();
  expect(screen.queryByLabelText(/^Notification:/)).toBeNull();
});
