/** The base map's palette: low in contrast, so that the markers dominate. */
export const MAP_COLORS = {
  light: {
    land: '#ECEDF0',
    block: '#E5E7EC',
    park: '#CBE5C6',
    water: '#A9D1EE',
    street: '#F9FAFB',
    road: '#FFFFFF',
    mainRoad: '#FFFFFF',
    mainRoadEdge: '#D0D4DD',
    label: '#565E6C',
  },
  dark: {
    land: '#161A23',
    block: '#191E28',
    park: '#172B20',
    water: '#12344F',
    street: '#212733',
    road: '#282F3D',
    mainRoad: '#353D4F',
    mainRoadEdge: '#12151D',
    label: '#9CA3AF',
  },
};
