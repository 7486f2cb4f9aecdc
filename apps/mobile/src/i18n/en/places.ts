export const places = {
  search: 'Search for a place',
  field: 'Town or coordinates',
  hint: 'Type a town, like Springfield, Illinois. For a farm or a house, paste its coordinates or a map link.',
  coordinates: 'Go to these coordinates',
  noResults: {
    title: 'No town by that name',
    message: 'Streets and addresses are not listed. Try a nearby town, or paste coordinates.',
  },
  offline: 'Finding a town needs a connection. Pasted coordinates still work.',
  invalidCoordinates: {
    title: 'Check those coordinates',
    message:
      'Latitude comes first and goes up to 90°, longitude up to 180°, and minutes up to 60. For example: 44.4312, -93.2468',
  },
  linkWithoutCoordinates: {
    title: 'That link has no coordinates in it',
    message: 'Open it in your maps app, press and hold the spot, and copy the numbers shown.',
  },
  credit: 'Place names from GeoNames (CC BY 4.0)',
} as const;
