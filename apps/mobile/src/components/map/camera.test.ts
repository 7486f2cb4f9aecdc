import { fitCamera, NO_PADDING, projectPosition, unprojectPoint } from './camera';
import { convertRegionToCamera, convertToGoogleCamera } from './googleCamera';

const SIZE = { width: 400, height: 700 };
const PADDING = { top: 60, right: 40, bottom: 240, left: 10 };

it('projects as Web Mercator does', () => {
  const worldSize = { width: 512, height: 512 };
  const point = projectPosition({ lat: 66.51326, lng: 90 }, { lat: 0, lng: 0, zoom: 1 }, worldSize);
  expect(point).toEqual({ x: 384, y: expect.closeTo(128, 3) });
});

it('fits bounds that cross the antimeridian inside the padding', () => {
  const camera = fitCamera(
    { south: -16.801, west: 179.999, north: -16.799, east: 180.001 },
    SIZE,
    PADDING,
  );
  const northwest = projectPosition({ lat: -16.799, lng: 179.999 }, camera, SIZE);
  const southeast = projectPosition({ lat: -16.801, lng: -179.999 }, camera, SIZE);

  expect([northwest.x, southeast.x]).toEqual([expect.closeTo(10), expect.closeTo(360)]);
  expect((northwest.y + southeast.y) / 2).toBeCloseTo(260);
  expect(unprojectPoint(southeast, camera, SIZE).lng).toBeCloseTo(-179.999, 8);
});

it('limits the zoom for a single position', () => {
  expect(fitCamera({ south: 1, west: 2, north: 1, east: 2 }, SIZE, NO_PADDING, 16).zoom).toBe(16);
});

it.each([
  { lat: 44.5, lng: -93.2, zoom: 17.4 },
  { lat: 65, lng: 20, zoom: 3 },
  { lat: -16.8, lng: 179.9999, zoom: 16 },
])('converts %j to a Google camera, and back from its region', (camera) => {
  const northwest = unprojectPoint({ x: 10, y: 60 }, camera, SIZE);
  const southeast = unprojectPoint({ x: 360, y: 460 }, camera, SIZE);
  const { center } = convertToGoogleCamera(camera, PADDING);
  const region = {
    latitude: (northwest.lat + southeast.lat) / 2,
    longitude: center.longitude,
    latitudeDelta: northwest.lat - southeast.lat,
    longitudeDelta: southeast.lng - northwest.lng,
  };

  expect(projectPosition({ lat: center.latitude, lng: center.longitude }, camera, SIZE)).toEqual({
    x: expect.closeTo(185),
    y: expect.closeTo(260),
  });
  expect(convertRegionToCamera(region, SIZE.width, PADDING)).toEqual({
    lat: expect.closeTo(camera.lat, 7),
    lng: expect.closeTo(camera.lng, 7),
    zoom: expect.closeTo(camera.zoom, 6),
  });
});
