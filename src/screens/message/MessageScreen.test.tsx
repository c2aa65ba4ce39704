import {act, screen} from '@testing-library/react-native';

import {OWNER_EMAIL, VISITOR_EMAIL} from '../../../dev/testing/accounts';
import {followMuseum, MUSEUM_ID} from '../../../dev/testing/feed';
import {
  advanceTime,
  enterText,
  launchAppAtPath,
  pressControl,
} from '../../../dev/testing/launchApp';

const launchMessage = (signedInAs = OWNER_EMAIL) =>
  launchAppAtPath(`v/${MUSEUM_ID}/message`, {signedInAs, arrange: followMuseum});

it.each([
  ['the followers', '1 follower'],
  ['the daily limit', '4 of 5 daily messages left'],
  ['recent messages', /^The boat hall reopens/],
])('shows %s', async (_description, expectedText) => {
  await launchMessage();

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('previews the text and the link’s host', async () => {
  await launchMessage();

  await enterText('Message', 'Late opening tonight');
  await enterText('Link (optional)', 'www.example.org/late');

  expect(screen.getByText('Late opening tonight')).toBeVisible();
  expect(screen.getByText(/^example.org/)).toBeVisible();
});

it('posts once when a lost response is retried', async () => {
  const {api} = await launchMessage();
  await enterText('Message', 'Late opening');
  api.setFault('lostResponse', 'createMessage');
  await pressControl('Send message');
  await screen.findByText(/^We can’t reach Portico/);

  api.setFault(null, 'createMessage');
  await pressControl('Send message');

  expect(await screen.findByText('Message sent to 1 follower')).toBeVisible();
  expect(api.database.messages.filter(({text}) => text === 'Late opening')).toHaveLength(1);
});

it('explains a refusal at the daily limit, and keeps the text', async () => {
  const {api} = await launchMessage();
  api.setFault({status: 429, code: 'rate_limited'}, 'createMessage');

  await enterText('Message', 'Late opening');
  await pressControl('Send message');

  expect(await screen.findByText(/^You’ve sent all of today’s messages/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Late opening');
});

it('keeps the text when a background refresh is refused', async () => {
  const {api, services} = await launchMessage();
  await enterText('Message', 'Late opening');
  api.setFault({status: 422, code: 'invalid_request'}, 'listVenueMessages');

  await act(() => services.network.setConnected(false));
  await act(() => services.network.setConnected(true));
  await advanceTime(100);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Late opening');
});

it('refuses a user who is not an owner', async () => {
  await launchMessage(VISITOR_EMAIL);

  expect(await screen.findByText('No access')).toBeVisible();
});
