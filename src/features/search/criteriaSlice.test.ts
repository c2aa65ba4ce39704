import {createTestEnvironment} from '../../../dev/testing/launchApp';
import {createAppStore} from '../../store/createAppStore';
import {startBackgroundTasks} from '../../store/startBackgroundTasks';
import {selectCriteria, updateCriteria} from './criteriaSlice';

it.each([
  [null, '2027-01-13T21:59:00Z', {text: 'boat', stepFree: true}],
  [null, '2027-01-13T22:00:00Z', {text: '', stepFree: false}],
  ['2027-01-16', '2027-01-16T23:59:00Z', {text: 'boat', stepFree: true}],
  ['2027-01-16', '2027-01-17T00:00:00Z', {text: '', stepFree: false}],
])('restores a search with visitDate %s at %s as %j', async (visitDate, restartTime, expected) => {
  jest.setSystemTime(new Date('2027-01-13T10:00:00Z'));
  const {services} = createTestEnvironment();
  const previousStore = await createAppStore(services);
  previousStore.dispatch(updateCriteria({text: 'boat', stepFree: true, visitDate}));

  jest.setSystemTime(new Date(restartTime));
  const store = await createAppStore(services);
  const stopBackgroundTasks = store.dispatch(startBackgroundTasks());
  stopBackgroundTasks();

  expect(selectCriteria(store.getState())).toMatchObject(expected);
});
