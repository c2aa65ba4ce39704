import '../src/services/device/intlPolyfills';

import {registerRootComponent} from 'expo';
import type {ReactElement} from 'react';

import {App} from '../src/App';
import {createDevServices} from './createDevServices';
import {usePreviewFonts} from './usePreviewFonts';

const services = createDevServices();

function DevApp(): ReactElement | null {
  return usePreviewFonts() ? <App services={services} /> : null;
}

registerRootComponent(DevApp);
