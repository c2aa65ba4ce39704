import {formatPolyline, METRE, sumWaves} from './geometry';
import {convertToPixels, projectCoordinates, type Viewport} from './viewport';

/** One river passes this point, near the default fake location. */
const ORIGIN = projectCoordinates({lat: 53.9572, lng: -1.0855});
const MEANDER_WAVELENGTHS_METRES = [170_000, 47_000, 13_000, 4300, 1500];
const MIN_SPACING = 7000 * METRE;
const MIN_SPACING_PIXELS = 420;
const SAMPLE_INTERVAL_PIXELS = 4;

function getRiverY(x: number): number {
  return 0.5 * x + sumWaves(x, MEANDER_WAVELENGTHS_METRES, 0.55);
}

/** Invents parallel rivers, and omits alternate ones each time that the map zooms out. */
export function generateRivers(viewport: Viewport): {path: string; width: number} {
  const {center, scale, width} = viewport;
  const thinningLevel = Math.ceil(Math.log2(MIN_SPACING_PIXELS / (MIN_SPACING * scale)));
  const spacing = MIN_SPACING * 2 ** Math.max(0, thinningLevel);
  const originOffset = ORIGIN.y - getRiverY(ORIGIN.x);
  const nearestIndex = Math.round((center.y - getRiverY(center.x) - originOffset) / spacing);
  const sampleCount = Math.ceil(width / SAMPLE_INTERVAL_PIXELS) + 40;

  const paths = [nearestIndex - 1, nearestIndex, nearestIndex + 1].map(riverIndex => {
    const pixels = Array.from({length: sampleCount}, (_, sampleIndex) => {
      const x = center.x + ((sampleIndex - sampleCount / 2) * SAMPLE_INTERVAL_PIXELS) / scale;
      return convertToPixels({x, y: getRiverY(x) + originOffset + riverIndex * spacing}, viewport);
    });
    return formatPolyline(pixels);
  });
  return {path: paths.join(''), width: 2 + 4.5 * Math.sqrt(70 * METRE * scale)};
}
