import type {Point} from './viewport';

/** World units per metre, at the latitude of central Britain. */
export const METRE = 1 / 23_500_000;

export function measureDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return {x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction};
}

/** SVG path data for the line through `pixels`. */
export function formatPolyline(pixels: Point[]): string {
  return `M${pixels.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** A smooth, irregular offset at `position`: one sine wave of gradient `slope` per wavelength. */
export function sumWaves(position: number, wavelengthsInMetres: number[], slope: number): number {
  return wavelengthsInMetres.reduce((offset, wavelength) => {
    const radius = (wavelength * METRE) / (2 * Math.PI);
    return offset + slope * radius * Math.sin(position / radius);
  }, 0);
}
