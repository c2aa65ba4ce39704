import {SLOW_RESPONSE_DELAY_MS} from '../../../dev/in-memory-api/createInMemoryApi';
import {advanceTimers, launchStore} from '../../../dev/testing/launchStore';
import {selectCurrentUserId} from '../session/sessionSlice';
import {feedApi} from './feedApi';
import {markAllItemsRead, markItemRead} from './readActions';

const {listFeedPages} = feedApi.endpoints;

let api;
let store;
let feedQuery;

function listItems() {
  const state = store.getState();
  return listFeedPages.select(selectCurrentUserId(state))(state).data.pages[0].items;
}

beforeEach(async () => {
  ({api, store} = await launchStore());
  feedQuery = store.dispatch(listFeedPages.initiate(selectCurrentUserId(store.getState())));
  await advanceTimers();
});

it.each([
  ['markItemRead', items => markItemRead(items[0])],
  ['markAllItemsRead', markAllItemsRead],
])('keeps the result of %s when an earlier refetch answers late', async (_name, markRead) => {
  api.setFault('slowResponse', 'listFeed');
  feedQuery.refetch();
  await advanceTimers();
  api.setFault(null, 'listFeed');

  store.dispatch(markRead(listItems()));
  await advanceTimers(SLOW_RESPONSE_DELAY_MS);

  expect(listItems()[0].read).toBe(true);
});

it('does not refetch an idle feed after a mark', async () => {
  api.requests.length = 0;

  store.dispatch(markItemRead(listItems()[0]));
  await advanceTimers();

  expect(api.requests.map(request => request.name)).toEqual(['markFeedRead']);
});
