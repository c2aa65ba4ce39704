import type {MapStyleElement} from 'react-native-maps';

import {MAP_COLORS} from '../../mapColors';

/** A Google Maps style in the app's colours, without points of interest that compete with venues. */
export function buildMapStyle(colorScheme: 'light' | 'dark'): MapStyleElement[] {
  const colors = MAP_COLORS[colorScheme];
  return [
    {elementType: 'geometry', stylers: [{color: colors.land}]},
    {elementType: 'labels.text.fill', stylers: [{color: colors.label}]},
    {elementType: 'labels.text.stroke', stylers: [{color: colors.land}]},
    {elementType: 'labels.icon', stylers: [{saturation: -100}]},
    {featureType: 'landscape.man_made', elementType: 'geometry', stylers: [{color: colors.block}]},
    {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
    {featureType: 'poi.park', elementType: 'geometry', stylers: [{color: colors.park}]},
    {featureType: 'road', elementType: 'geometry', stylers: [{color: colors.road}]},
    {featureType: 'road', elementType: 'labels.icon', stylers: [{visibility: 'off'}]},
    {
      featureType: 'road.highway',
      elementType: 'geometry.fill',
      stylers: [{color: colors.mainRoad}],
    },
    {
      featureType: 'road.highway',
      elementType: 'geometry.stroke',
      stylers: [{color: colors.mainRoadEdge}],
    },
    {featureType: 'transit.line', elementType: 'geometry', stylers: [{color: colors.street}]},
    {featureType: 'water', elementType: 'geometry', stylers: [{color: colors.water}]},
  ];
}
