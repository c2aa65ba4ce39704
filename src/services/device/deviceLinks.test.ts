import {Linking, Platform, Share} from 'react-native';

import {deviceLinks} from './deviceLinks';

const DESTINATION = {lat: 53.959, lng: -1.082, name: 'Art & Design (East)'};

it.each([
  ['ios', 'https://maps.apple.com/?daddr=53.959,-1.082'],
  ['android', 'geo:0,0?q=53.959,-1.082(Art%20%26%20Design%20East)'],
])('opens directions in the maps app on %s', async (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  await deviceLinks.openDirections(DESTINATION);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('rejects when no maps app is installed', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await expect(deviceLinks.openDirections(DESTINATION)).rejects.toThrow('No activity found');
});

it('shares the URL in the message on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});

  await deviceLinks.shareUrl({title: 'Mill', url: 'https://portico.test/v/1'});

  expect(Share.share).toHaveBeenCalledWith({
    title: 'Mill',
    message: 'Mill\nhttps://portico.test/v/1',
  });
});

it('resolves when the share sheet is cancelled', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({action: 'dismissedAction'});

  await expect(
    deviceLinks.shareUrl({title: 'Mill', url: 'https://portico.test/v/1'}),
  ).resolves.toBeUndefined();
});

it('returns the deep link of a cold start', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('portico://v/1');

  expect(await deviceLinks.getInitialUrl()).toBe('portico://v/1');
});

it('delivers a deep link to a subscriber', () => {
  const listener = jest.fn();
  deviceLinks.subscribe(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({url: 'portico://e/1'});

  expect(listener).toHaveBeenCalledWith('portico://e/1');
});
