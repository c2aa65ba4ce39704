import {Asset} from 'expo-asset';

import abstractPrint from './images/abstract-print.jpg';
import castle from './images/castle.jpg';
import ceramics from './images/ceramics.jpg';
import countryHouse from './images/country-house.jpg';
import dinosaurHall from './images/dinosaur-hall.jpg';
import glasshouse from './images/glasshouse.jpg';
import harbour from './images/harbour.jpg';
import locomotive from './images/locomotive.jpg';
import mill from './images/mill.jpg';
import observatory from './images/observatory.jpg';
import pictureGallery from './images/picture-gallery.jpg';
import sculptureCourt from './images/sculpture-court.jpg';

const IMAGE_MODULES = {
  'abstract-print.jpg': abstractPrint,
  'castle.jpg': castle,
  'ceramics.jpg': ceramics,
  'country-house.jpg': countryHouse,
  'dinosaur-hall.jpg': dinosaurHall,
  'glasshouse.jpg': glasshouse,
  'harbour.jpg': harbour,
  'locomotive.jpg': locomotive,
  'mill.jpg': mill,
  'observatory.jpg': observatory,
  'picture-gallery.jpg': pictureGallery,
  'sculpture-court.jpg': sculptureCourt,
};

export const DEMO_IMAGE_URIS = new Map(
  Object.entries(IMAGE_MODULES).map(([fileName, module]) => [
    fileName,
    Asset.fromModule(module).uri,
  ]),
);
