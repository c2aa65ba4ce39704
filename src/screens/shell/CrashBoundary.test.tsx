import {screen} from '@testing-library/react-native';

import {getDemoVenueId} from '../../../dev/testing/demoIds';
import {launchAppAtPath, pressControl} from '../../../dev/testing/launchApp';

const RENDER_ERROR = new Error('map failed to render');

async function crashVenuePage() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const environment = await launchAppAtPath(`v/${getDemoVenueId('Aldwark House')}`, {
    arrange({services}) {
      services.MapView = () => {
        throw RENDER_ERROR;
      };
    },
  });
  await screen.findByText('Something went wrong');
  return environment;
}

it('reports a rendering error', async () => {
  const {services} = await crashVenuePage();

  expect(services.crashReporter.capturedErrors).toEqual([RENDER_ERROR]);
});

it('restarts on Discover, not on the linked page that crashed', async () => {
  await crashVenuePage();

  await pressControl('Start again');

  expect(await screen.findByText('Nearby')).toBeVisible();
});
