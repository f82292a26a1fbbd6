import { askForPosition } from './position';

it('falls back to a coarse position, and takes a height of exactly 0 for none', async () => {
  const getPosition = (onFound, onFailed, { enableHighAccuracy }) =>
    enableHighAccuracy
      ? onFailed({ code: 3 })
      : onFound({ coords: { latitude: 45, longitude: 10, altitude: 0 } });
  expect(await askForPosition(getPosition)).toEqual({
    coordinates: { lat: 45, lon: 10 },
    altitudeM: null,
  });
});

it('does not ask again after a refusal', async () => {
  const getPosition = jest.fn((_onFound, onFailed) => onFailed({ code: 1 }));
  await expect(askForPosition(getPosition)).rejects.toMatchObject({ failure: 'permissionDenied' });
  expect(getPosition).toHaveBeenCalledTimes(1);
});
