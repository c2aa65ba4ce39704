import {act, screen} from '@testing-library/react-native';

import {VISITOR_EMAIL} from '../../../dev/testing/accounts';
import {listPostTexts, postMuseumMessage, replaceFeed} from '../../../dev/testing/feed';
import {launchAppAtPath, pressControl} from '../../../dev/testing/launchApp';

// Mounts every row, so that a test can compare the whole list.
jest.mock('@shopify/flash-list', () => {
  const {FlatList} = jest.requireActual('react-native');
  return {FlashList: props => <FlatList {...props} initialNumToRender={50} />};
});

const ALL_POSTS = Array.from({length: 23}, (_, index) => `Post ${index}`);

async function launchLongFeed() {
  const environment = await launchAppAtPath('activity', {
    signedInAs: VISITOR_EMAIL,
    arrange: newEnvironment => replaceFeed(newEnvironment, 23),
  });
  await screen.findByText('Show older activity');
  return environment;
}

it('retries a failed next page', async () => {
  const {api} = await launchLongFeed();
  api.setFault('unreachable', 'listFeed');
  await pressControl('Show older activity');
  await screen.findByText('Older activity didn’t load.');

  api.setFault(null, 'listFeed');
  await pressControl('Try again');

  await screen.findByText('Post 22');
  expect(listPostTexts()).toEqual(ALL_POSTS);
});

it('leaves no gap or duplicate when a new item shifts the pages', async () => {
  const environment = await launchLongFeed();
  await pressControl('Show older activity');
  await screen.findByText('Post 22');
  environment.api.database.users[0].notificationsOn = false;

  await postMuseumMessage(environment, 'Post new');

  await screen.findByText('Post new');
  expect(listPostTexts()).toEqual(['Post new', ...ALL_POSTS]);
});

it('shows the offline banner when a refresh fails after a second page', async () => {
  const {api, services} = await launchLongFeed();
  await pressControl('Show older activity');
  await screen.findByText('Post 22');
  api.setFault('unreachable', 'listFeed');

  await act(() => services.liveConnection.emitEvent({type: 'update', topics: ['feed']}));

  expect(await screen.findByText('Offline – showing saved data')).toBeVisible();
});
