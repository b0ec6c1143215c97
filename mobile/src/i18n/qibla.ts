const formatBearing = (bearing: number): string => `${Math.round(bearing) % 360}°`;

export const qiblaCopy = {
  tilePrompt: 'Find the direction',
  introTitle: 'Which way is the Kaaba?',
  introMessage: 'Tell Faseela where you are, and the arrow will show you the way.',
  guidance: {
    starting: 'Finding north',
    left: 'Turn left',
    slight_left: 'Turn a little left',
    aligned: 'You’re facing the qibla',
    slight_right: 'Turn a little right',
    right: 'Turn right',
  },
  holdFlat: 'Hold your phone flat',
  noCompass: 'This phone has no compass, so the arrow won’t move.',
  calibration:
    'Your compass needs calibrating. Move your phone in a figure of 8, away from metal and magnets.',
  nearKaaba: 'This close to the Kaaba the arrow can be wrong. Follow the nearest mosque.',
  fromTrueNorth: 'from true north',
  toKaaba: 'to the Kaaba',
  cardinalPoints: ['N', 'E', 'S', 'W'],
  formatBearing,
  formatFixedBearing: (bearing: number): string => `${formatBearing(bearing)} clockwise from north`,
  formatCompassLabel: (bearing: number): string =>
    `Compass. The qibla is ${formatBearing(bearing)} clockwise from true north.`,
  formatDistance: (distanceKm: number): string =>
    distanceKm < 1 ? 'Under 1 km' : `${Math.round(distanceKm).toLocaleString('en-GB')} km`,
  formatPrivacyNote: (cityName: string): string =>
    `${cityName} · your location stays on this phone`,
  formatTileStatus: (bearing: number, cityName: string | null): string =>
    `${formatBearing(bearing)} from ${cityName ?? 'here'}`,
};
