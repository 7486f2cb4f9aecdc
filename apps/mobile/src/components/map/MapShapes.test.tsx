import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { MapShapes } from './MapShapes';

jest.mock('react-native-maps', () => ({ Polygon: 'Polygon' }));

function renderPolygons(latitudes) {
  const polygons = latitudes.map((lat) => ({
    id: String(lat),
    vertices: [[lat, 0]],
    color: '#000000',
    strokeWidth: 1,
  }));
  render(<MapShapes polygons={polygons} />, { wrapper: View });
  return screen.toJSON().children.map(({ props }) => props.coordinates[0].latitude);
}

test('renders polygons in the same order however they are listed', () => {
  expect(renderPolygons([3, 1, 2])).toEqual([1, 2, 3]);
  expect(renderPolygons([2, 3, 1])).toEqual([1, 2, 3]);
});
