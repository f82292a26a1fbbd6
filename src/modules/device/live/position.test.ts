import { askSatellitesFirst } from './position';

it('falls back to a coarse position, and takes a height of exactly 0 for none', async () => {
  const getPosition = (onFound, onFailed, { enableHighAccuracy }) =>
    enableHighAccuracy
      ? onFailed({ code: 3 })
      : onFound({ coords: { latitude: 45, longitude: 10, altitude: 0 } });
  expect(await askSatellitesFirst(getPosition)).toEqual({
    coordinates: { lat: 45, lon: 10 },
    altitudeM: null,
  });
});

it('does not ask again after a refusal', async () => {
  const getPosition = jest.fn((_onFound, onFailed) => onFailed({ code: 1 }));
  await expect(askSatellitesFirst(getPosition)).rejects.toMatchObject({
    failure: 'permissionDenied',
  });
  expect(getPosition).toHaveBeenCalledTimes(1);
});

test.each([
  [130, 8, 130],
  [-4, 8, -4],
  [130, null, 130],
  [130, 0, 130],
  [130, 100, 130],
  [130, 101, null],
  [130, -1, null],
  [null, null, null],
])('reads a height of %s m ± %s as %s', async (altitude, altitudeAccuracy, altitudeM) => {
  const coords = { latitude: 45, longitude: 10, altitude, altitudeAccuracy };
  expect(await askSatellitesFirst((onFound) => onFound({ coords }))).toMatchObject({ altitudeM });
});
