import { AppState } from 'react-native';
import { network } from '../../../../test/support/phone/network';
import { createNativeConnectivity } from './nativeConnectivity';

const fetch = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
const connectivity = createNativeConnectivity();
const settle = () => new Promise((resolve) => setTimeout(resolve));

function announce(isConnected) {
  network.isConnected = isConnected;
  network.announce();
}

function watch() {
  const seen = [];
  return { seen, stop: connectivity.subscribe(() => seen.push(connectivity.isOnline())) };
}

beforeEach(async () => {
  await settle();
  announce(true);
});

it('tells a subscriber of each change, until it leaves', () => {
  const { seen, stop } = watch();
  announce(false);
  expect(seen.at(-1)).toBe(false);
  stop();
  announce(true);
  expect(seen.at(-1)).toBe(false);
  expect(connectivity.isOnline()).toBe(true);
});

it('takes an unknown state for online', () => {
  announce(false);
  announce(null);
  expect(connectivity.isOnline()).toBe(true);
});

it('finds on waking that the network came back unannounced', async () => {
  const { seen, stop } = watch();
  announce(false);
  network.isConnected = true;
  AppState.addEventListener.mock.calls.forEach(([, onChange]) => onChange('active'));
  await settle();
  expect(seen.at(-1)).toBe(true);
  stop();
});

it('calls no host to test the connection', () => {
  announce(false);
  announce(true);
  expect(fetch).not.toHaveBeenCalled();
});
