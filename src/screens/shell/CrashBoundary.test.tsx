import {screen} from '@testing-library/react-native';

import {launchApp, pressControl} from '../../../dev/testing/launchApp';

const RENDER_ERROR = new Error('map failed to render');

async function crashVenuePage() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const environment = await launchApp({
    arrange({services}) {
      services.MapView = () => {
        throw RENDER_ERROR;
      };
    },
  });
  await pressControl(/^Somewhere different/);
  await screen.findByText('Something went wrong');
  return environment;
}

it('reports a rendering error', async () => {
  const {services} = await crashVenuePage();

  expect(services.crashReporter.capturedErrors).toEqual([RENDER_ERROR]);
});

it('restarts on Discover', async () => {
  await crashVenuePage();

  await pressControl('Start again');

  expect(await screen.findByText('Nearby')).toBeVisible();
});
