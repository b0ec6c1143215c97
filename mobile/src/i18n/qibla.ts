const DIRECTION_NAMES = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

const formatBearing = (bearing: number): string => `${Math.round(bearing) % 360}°`;

export const qiblaCopy = {
  tilePrompt: 'Find the direction',
  introTitle: 'Find the qibla',
  introMessage: 'Tell Faseela where you are, then follow the arrow.',
  guidance: {
    starting: 'Finding north',
    left: 'Turn left',
    slight_left: 'Turn a little left',
    aligned: 'Facing the qibla',
    slight_right: 'Turn a little right',
    right: 'Turn right',
  },
  holdFlat: 'Hold your phone flat',
  calibration:
    'Your compass needs calibrating. Move your phone in a figure of 8, away from metal and magnets.',
  nearKaaba: 'This close to the Kaaba the arrow can be wrong. Follow the nearest mosque.',
  fromTrueNorth: 'from true north',
  toKaaba: 'to the Kaaba',
  cardinalPoints: ['N', 'E', 'S', 'W'],
  formatBearing,
  formatDirection: (bearing: number): string =>
    `Face ${DIRECTION_NAMES[Math.round(bearing / 45) % DIRECTION_NAMES.length]}`,
  formatNoCompass: (bearing: number): string =>
    `This phone has no compass.\nFind north, then turn ${formatBearing(bearing)} clockwise.`,
  formatCompassLabel: (bearing: number): string =>
    `Compass. The qibla is ${formatBearing(bearing)} clockwise from true north.`,
  formatDistance: (distanceKm: number): string =>
    distanceKm < 1 ? 'Under 1 km' : `${Math.round(distanceKm).toLocaleString('en-GB')} km`,
  formatPrivacyNote: (cityName: string): string =>
    `${cityName} · your location stays on this phone`,
  formatTileStatus: (bearing: number, cityName: string | null): string =>
    `${formatBearing(bearing)} from ${cityName ?? 'here'}`,
};
