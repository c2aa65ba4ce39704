import {memo, type ReactElement} from 'react';
import Svg, {G, Path, Rect} from 'react-native-svg';

import {MAP_COLORS} from '../../../src/services/mapColors';
import {generateRivers} from './generateRivers';
import {generateStreets} from './generateStreets';
import type {Viewport} from './viewport';

interface FakeMapTerrainProps {
  viewport: Viewport;
  colorScheme: 'light' | 'dark';
}

export const FakeMapTerrain = memo(function FakeMapTerrain({
  viewport,
  colorScheme,
}: FakeMapTerrainProps): ReactElement {
  const colors = MAP_COLORS[colorScheme];
  const layers = generateStreets(viewport);
  const rivers = generateRivers(viewport);

  return (
    <Svg width={viewport.width} height={viewport.height}>
      <Rect width="100%" height="100%" fill={colors.land} />
      <Path d={layers.blocks} fill={colors.block} />
      <Path d={layers.parks} fill={colors.park} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={layers.streets} stroke={colors.street} strokeWidth={1.25} />
        <Path d={layers.roads} stroke={colors.road} strokeWidth={2.75} />
        <Path d={rivers.path} stroke={colors.park} strokeWidth={rivers.width * 1.7} />
        <Path d={rivers.path} stroke={colors.water} strokeWidth={rivers.width} />
        <Path d={layers.mainRoads} stroke={colors.mainRoadEdge} strokeWidth={6.5} />
        <Path d={layers.mainRoads} stroke={colors.mainRoad} strokeWidth={4.5} />
      </G>
    </Svg>
  );
});
