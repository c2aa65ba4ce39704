export interface CoverPalette {
  wall: string;
  arch: string;
}

const SHADE_TARGETS = ['#000000', '#2B3FD6', '#D6452B', '#1FA38A', '#8A2BD6', '#D69A2B'];
const SHADE_RATIOS = [0.06, 0.13, 0.2];

function mixColors(first: string, second: string, ratio: number): string {
  const channels = [1, 3, 5].map(offset => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(readChannel(first) * (1 - ratio) + readChannel(second) * ratio);
  });
  return `rgb(${channels.join(', ')})`;
}

/** Returns a shade of `palette` that is stable for `id`, so that neighbouring covers differ. */
export function varyPalette(palette: CoverPalette, id: string): CoverPalette {
  const shades = SHADE_TARGETS.flatMap(target => SHADE_RATIOS.map(ratio => ({target, ratio})));
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const shade = shades[checksum % shades.length];
  if (shade === undefined) {
    return palette;
  }
  return {
    wall: mixColors(palette.wall, shade.target, shade.ratio),
    arch: mixColors(palette.arch, shade.target, shade.ratio / 2),
  };
}
