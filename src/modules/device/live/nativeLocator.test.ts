import { Platform } from 'react-native';
import { androidPermissions, location } from '../../../../test/support/phone/location';
import { nativeLocator } from './nativeLocator';

const isIos = Platform.OS === 'ios';
const LONATO = { lat: 45.4253, lon: 10.5053 };
const NO_HEIGHT = { altitude: 0, altitudeAccuracy: isIos ? -1 : 0 };
const [UNAVAILABLE, TIMEOUT] = [2, 3];

let prompts;

/** iOS prompts once. Android prompts for as long as something asked for is not granted. */
function userChooses(choice) {
  const allows = (name) =>
    choice === 'precise' || (choice === 'approximate' && name.includes('COARSE'));
  prompts = 0;
  location.requestAuthorization.mockImplementation(async () => {
    prompts = 1;
    return choice === 'never' ? 'denied' : 'granted';
  });
  androidPermissions.checkPermission.mockImplementation(
    async (name) => prompts > 0 && allows(name),
  );
  androidPermissions.requestMultiplePermissions.mockImplementation(async (names) => {
    if (prompts === 0 || !names.every(allows)) prompts++;
    return Object.fromEntries(names.map((name) => [name, allows(name) ? 'granted' : 'denied']));
  });
}

function phoneFinds(fixFor) {
  location.getCurrentPosition.mockImplementation((options, onFound, onFailed) => {
    const { afterMs = 500, ...height } = fixFor(options);
    const coords = {
      latitude: LONATO.lat,
      longitude: LONATO.lon,
      altitude: 130,
      altitudeAccuracy: 8,
      ...height,
    };
    if (afterMs < options.timeout) setTimeout(() => onFound({ coords }), afterMs);
    else setTimeout(() => onFailed({ code: TIMEOUT }), options.timeout);
  });
}

async function locate() {
  const result = nativeLocator.locate().catch((error) => error.failure);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  userChooses('precise');
  phoneFinds(() => ({}));
});

it('gives the place and its height once permitted', async () => {
  expect(await locate()).toEqual({ coordinates: LONATO, altitudeM: 130 });
  expect(prompts).toBe(1);
});

it('makes do with an approximate position, without waiting for satellites or asking again', async () => {
  userChooses('approximate');
  phoneFinds(({ enableHighAccuracy }) => (enableHighAccuracy ? { afterMs: Infinity } : NO_HEIGHT));
  expect(await locate()).toEqual({ coordinates: LONATO, altitudeM: null });
  expect(location.getCurrentPosition).toHaveBeenCalledTimes(1);
  await locate();
  expect(prompts).toBe(1);
});

it('reports a refusal, and works once the user has relented', async () => {
  userChooses('never');
  expect(await locate()).toBe('permissionDenied');
  expect(location.getCurrentPosition).not.toHaveBeenCalled();
  userChooses('precise');
  expect(await locate()).toMatchObject({ coordinates: LONATO });
});

it('waits for a fix that takes 12 s', async () => {
  phoneFinds(() => ({ afterMs: 12_000 }));
  expect(await locate()).toEqual({ coordinates: LONATO, altitudeM: 130 });
});

it('gives up on a fix that never comes', async () => {
  phoneFinds(() => ({ afterMs: Infinity }));
  const start = Date.now();
  expect(await locate()).toBe('noPosition');
  expect(Date.now() - start).toBe(isIos ? 15_000 : 30_000);
});

it('does not call it a refusal when location is switched off', async () => {
  location.requestAuthorization.mockResolvedValue('disabled');
  location.getCurrentPosition.mockImplementation((_options, _onFound, onFailed) =>
    onFailed({ code: UNAVAILABLE }),
  );
  expect(await locate()).toBe('noPosition');
});

it('answers two quick taps from one prompt and one search', async () => {
  const [first, second] = await Promise.all([nativeLocator.locate(), locate()]);
  expect(second).toEqual(first);
  const prompt = isIos
    ? location.requestAuthorization
    : androidPermissions.requestMultiplePermissions;
  expect(prompt).toHaveBeenCalledTimes(1);
  expect(location.getCurrentPosition).toHaveBeenCalledTimes(1);
});

if (isIos) {
  it('asks for a hundred metres, while in use', async () => {
    await locate();
    expect(location.requestAuthorization).toHaveBeenCalledWith('whenInUse');
    expect(location.getCurrentPosition.mock.calls[0][0].accuracy).toEqual({ ios: 'hundredMeters' });
  });

  it('takes a restricted phone for a refusal', async () => {
    location.requestAuthorization.mockResolvedValue('restricted');
    expect(await locate()).toBe('permissionDenied');
  });
} else {
  it('turns to the network when no satellite answers, never through Play Services', async () => {
    phoneFinds(({ enableHighAccuracy }) =>
      enableHighAccuracy ? { afterMs: Infinity } : NO_HEIGHT,
    );
    expect(await locate()).toEqual({ coordinates: LONATO, altitudeM: null });
    expect(location.getCurrentPosition.mock.calls.map(([options]) => options)).toMatchObject([
      { enableHighAccuracy: true, forceLocationManager: true },
      { enableHighAccuracy: false, forceLocationManager: true },
    ]);
  });

  it('reports no position when the prompt cannot be shown', async () => {
    androidPermissions.requestMultiplePermissions.mockRejectedValue(
      new Error('E_INVALID_ACTIVITY'),
    );
    expect(await locate()).toBe('noPosition');
  });
}
