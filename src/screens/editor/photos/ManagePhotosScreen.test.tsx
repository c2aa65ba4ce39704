import {screen} from '@testing-library/react-native';

import {launchEditor} from '../../../../dev/testing/editor';
import {advanceTime, pressControl} from '../../../../dev/testing/launchApp';

async function openPhotos(arrange) {
  const environment = await launchEditor('Foss Bank Gallery', arrange);
  await pressControl('Photos, 4 of 12');
  return environment;
}

it('uploads several photos, up to twelve', async () => {
  const {services} = await openPhotos();
  services.photoPicker.setSelectionCount(20);

  await pressControl('Add photos');

  await screen.findByRole('heading', {name: '12 of 12'});
  expect(screen.getByRole('button', {name: 'Add photos'})).toBeDisabled();
});

it('creates no duplicate when an upload is retried after a lost response', async () => {
  const {api, venue} = await openPhotos();
  api.setFault('lostResponse');
  await pressControl('Add photos');
  await screen.findByLabelText('Retry photo 5');

  api.setFault(null);
  await pressControl('Retry photo 5');

  await screen.findByText('Photo added');
  expect(venue.photos).toHaveLength(5);
});

it('lets an upload outlast the timeout of other requests', async () => {
  const {api} = await openPhotos();
  api.setFault('timeout', 'uploadVenuePhoto');

  await pressControl('Add photos');
  await advanceTime(60_000);

  expect(screen.getByLabelText('Uploading photo 5')).toBeOnTheScreen();
});

it('makes a photo the cover', async () => {
  const {venue} = await openPhotos();

  await pressControl('Photo 3');
  await pressControl('Use as cover');

  await screen.findByText('Cover changed');
  expect(venue.photos[0]).toBe('https://portico.example/media/sculpture-court.jpg');
});

it('removes a hidden photo once confirmed', async () => {
  await openPhotos(venue => Object.assign(venue.photoRecords[0], {isHidden: true}));

  await pressControl('Photo 1, Hidden');
  await pressControl('Remove photo');
  await screen.findByText('Remove this photo?');
  await pressControl('Remove photo');

  expect(await screen.findByRole('heading', {name: '3 of 12'})).toBeOnTheScreen();
});
