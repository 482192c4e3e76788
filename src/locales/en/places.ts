export const places = {
  away: '{{distance}} away',
  recentre: 'Recentre the map',
  locating: 'Finding where you are…',
  allow: 'Allow',
  settings: 'Settings',
  useMine: 'Use my position',
  pickHint: 'Tap the map to place the pin.',
  problems: {
    unasked: 'Allow location to see how far away things are.',
    denied: 'Hairpin is not allowed to use your location.',
    off: 'Location is switched off on this phone.',
    approximate: 'Your position is only approximate. Turn on precise location.',
    noSignal: 'No position yet. Try under open sky.',
  },
};
