import {formatPolyline, interpolatePoint, measureDistance, METRE, sumWaves} from './geometry';
import {convertToPixels, overlapsViewport, type Point, type Viewport} from './viewport';

/** SVG path data for each layer. */
type StreetLayers = Record<'parks' | 'blocks' | RoadClass, string>;
type RoadClass = 'streets' | 'roads' | 'mainRoads';

/** A corner of a tile, and the full length of the road that runs from it to the next corner. */
interface Corner extends Point {
  roadLength: number;
}
type Tile = [Corner, Corner, Corner, Corner];

/** Tilted, so that the streets are not parallel to the edges of the screen. */
const ROOT_TILE: Tile = [
  {x: 0, y: -0.5, roadLength: 1},
  {x: 1.5, y: 0, roadLength: 1},
  {x: 1, y: 1.5, roadLength: 1},
  {x: -0.5, y: 1, roadLength: 1},
];
const BEND_WAVELENGTHS_METRES = [230_000, 71_000, 19_000, 6100, 1900, 730];
const MAX_BLOCK_PIXELS = 46;
const MAX_PARK_PIXELS = 130;
const MAX_PARK_LENGTH = 500 * METRE;
const PARK_PROBABILITY = 0.033;
const BUILT_PROBABILITY = 0.62;

/** A deterministic number in [0, 1). */
function hashSeed(seed: number, salt: number): number {
  const value = Math.sin(seed * 9973 + salt * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

function bendPoint({x, y}: Point): Point {
  return {
    x: x + sumWaves(y + 0.4 * x, BEND_WAVELENGTHS_METRES, 0.1),
    y: y + sumWaves(x - 0.6 * y, BEND_WAVELENGTHS_METRES, 0.1),
  };
}

/** Divides `tile` with a new road across its longer sides. */
function splitTile(tile: Tile, seed: number): Tile[] {
  const [first, second, third, fourth] = tile;
  const width = measureDistance(first, second) + measureDistance(third, fourth);
  const height = measureDistance(second, third) + measureDistance(fourth, first);
  if (width < height) {
    return splitTile([second, third, fourth, first], seed);
  }
  const fraction = 0.36 + 0.28 * hashSeed(seed, 2);
  const skew = 0.14 * (hashSeed(seed, 3) - 0.5);
  const start = interpolatePoint(first, second, fraction + skew);
  const end = interpolatePoint(fourth, third, fraction - skew);
  const roadLength = measureDistance(start, end);
  return [
    [first, {...start, roadLength}, {...end, roadLength: third.roadLength}, fourth],
    [{...start, roadLength: first.roadLength}, second, third, {...end, roadLength}],
  ];
}

function classifyRoad(lengthInPixels: number): RoadClass {
  if (lengthInPixels > 300) {
    return 'mainRoads';
  }
  return lengthInPixels > 105 ? 'roads' : 'streets';
}

/**
 * Invents a street plan by splitting the visible tiles until they are the size of a block. Each
 * split depends only on its ancestors, so a road keeps its position at every zoom level.
 */
export function generateStreets(viewport: Viewport): StreetLayers {
  const layers: StreetLayers = {parks: '', blocks: '', streets: '', roads: '', mainRoads: ''};
  const locatePoint = (point: Point): Point => convertToPixels(bendPoint(point), viewport);

  function drawRoads(tile: Tile): void {
    tile.forEach((corner, index) => {
      const edge = [corner, tile[index + 1] ?? tile[0]].map(locatePoint);
      layers[classifyRoad(corner.roadLength * viewport.scale)] += formatPolyline(edge);
    });
  }

  function drawTile(tile: Tile, seed: number): void {
    const length = Math.max(measureDistance(tile[0], tile[2]), measureDistance(tile[1], tile[3]));
    const lengthInPixels = length * viewport.scale;
    const outline = tile.map(locatePoint);
    if (!overlapsViewport(outline, viewport, lengthInPixels / 4)) {
      return;
    }
    const isParkSized = lengthInPixels < MAX_PARK_PIXELS || length < MAX_PARK_LENGTH;
    if (isParkSized && hashSeed(seed, 4) < PARK_PROBABILITY) {
      layers.parks += `${formatPolyline(outline)}Z`;
    } else if (lengthInPixels > MAX_BLOCK_PIXELS && length > 110 * METRE) {
      splitTile(tile, seed).forEach((half, index) => drawTile(half, hashSeed(seed, index)));
      return;
    } else if (hashSeed(seed, 5) < BUILT_PROBABILITY) {
      layers.blocks += `${formatPolyline(outline)}Z`;
    }
    drawRoads(tile);
  }

  drawTile(ROOT_TILE, 0.5);
  return layers;
}
