import {screen, waitFor} from '@testing-library/react-native';

import {OWNER_EMAIL, VISITOR_EMAIL} from '../../../dev/testing/accounts';
import {getDemoEventId} from '../../../dev/testing/demoEventIds';
import {enterText, launchAppAtPath, openTab, pressControl} from '../../../dev/testing/launchApp';
import {
  callAsModerator,
  findVenue,
  launchModeration,
  launchVenuePage,
  MODERATOR_EMAIL,
  pressCardButton,
} from '../../../dev/testing/moderation';

it('offers an owner My venues but not Moderation', async () => {
  await launchAppAtPath('settings', {signedInAs: OWNER_EMAIL});

  expect(await screen.findByRole('button', {name: 'My venues, 2 venues'})).toBeVisible();
  expect(screen.queryByText('Moderation')).toBeNull();
});

describe('queues', () => {
  it('approves a claim after a failed attempt, and updates the count', async () => {
    const {api} = await launchModeration();
    api.setFault('unreachable', 'approveClaim');
    await pressCardButton('The Lamplight Rooms', 'Approve');
    await screen.findByText(/^We can’t reach Portico/);

    api.setFault(null, 'approveClaim');
    await pressCardButton('The Lamplight Rooms', 'Approve');

    expect(await screen.findByRole('tab', {name: 'Claims 2'})).toBeVisible();
    expect(findVenue(api, 'The Lamplight Rooms').ownerEmails).toEqual([
      'curator@lamplight-rooms.example',
    ]);
  });

  it('rejects a claim with a reason', async () => {
    const {api} = await launchModeration();

    await pressCardButton('The Lamplight Rooms', 'Reject');
    await enterText('Reason', 'No reply.');
    await pressControl('Reject claim');

    await screen.findByText(/^Rejected/);
    expect(api.database.claims[0]).toMatchObject({state: 'rejected', reason: 'No reply.'});
  });

  it('explains that another moderator decided first', async () => {
    const environment = await launchModeration();
    await screen.findByText('The Lamplight Rooms');
    const claimId = environment.api.database.claims[0].id;
    callAsModerator(environment, 'rejectClaim', {claimId, claimRejection: {reason: 'No reply.'}});

    await pressCardButton('The Lamplight Rooms', 'Approve');

    expect(await screen.findByText(/^A moderator has already decided this one/)).toBeVisible();
    await waitFor(() => expect(screen.queryByText('The Lamplight Rooms')).toBeNull());
  });

  it('removes resolved feedback from the inbox', async () => {
    await launchModeration();
    await pressControl('Feedback 4', 'tab');

    await pressCardButton('dog.walker@example.net', 'Resolve');

    await waitFor(() => expect(screen.queryByText('dog.walker@example.net')).toBeNull());
  });
});

describe('content and owners', () => {
  it('hides an event from its page, and restores it from Hidden content', async () => {
    await launchAppAtPath(`e/${getDemoEventId('Lanterns on the Quay')}`, {
      signedInAs: MODERATOR_EMAIL,
    });
    await pressControl('Hide this event');
    await pressControl('Hide event');

    await openTab('Settings');
    await pressControl(/^Moderation/);
    await pressControl('Hidden content');
    await pressControl('Restore Lanterns on the Quay');

    expect(await screen.findByText('Nothing is hidden')).toBeVisible();
  });

  it('hides a venue from its page, and closes the page', async () => {
    const {api} = await launchVenuePage('The Old Observatory', {signedInAs: MODERATOR_EMAIL});

    await pressControl('Hide this venue');
    await pressControl('Hide venue');

    expect(await screen.findByRole('button', {name: /^Change area/})).toBeVisible();
    expect(findVenue(api, 'The Old Observatory').isHidden).toBe(true);
  });

  it('removes a hidden event from the moderator’s own feed', async () => {
    await launchAppAtPath('activity', {
      signedInAs: VISITOR_EMAIL,
      arrange({api}) {
        api.database.users.find(user => user.email === VISITOR_EMAIL).isModerator = true;
      },
    });
    await pressControl(/Lanterns on the Quay/);

    await pressControl('Hide this event');
    await pressControl('Hide event');

    await screen.findByText('Today');
    await waitFor(() => expect(screen.queryByText('Lanterns on the Quay')).toBeNull());
  });

  it.each([
    ['photo', 'Photo 2'],
    ['message', 'Our print studio has two new presses. Drop in any afternoon to see them at work.'],
  ])('offers to restore a %s after hiding it', async (_contentType, title) => {
    await launchVenuePage('Foss Bank Gallery', {
      signedInAs: MODERATOR_EMAIL,
      arrange: ({api}) => api.database.events.splice(0),
    });
    await pressControl(/^Moderate venue/);

    await pressControl(`Hide ${title}`);

    expect(await screen.findByRole('button', {name: `Restore ${title}`})).toBeVisible();
  });

  it('clears the verified badge when the last owner is removed', async () => {
    await launchVenuePage('Ouse River Museum', {signedInAs: MODERATOR_EMAIL});
    await pressControl(/^Moderate venue/);

    await pressControl(`Remove ${OWNER_EMAIL}`);
    await pressControl('Remove owner');
    await screen.findByText('No owners');
    await pressControl('Back');

    await screen.findByRole('heading', {name: 'Ouse River Museum'});
    expect(screen.queryByText('Verified')).toBeNull();
  });
});
