import { Camera, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createPoint } from '../../../test/sampleFixes';
import { extendRoute } from '../../domain/tracking/route';
import { createDeviceMapProvider } from './deviceMapProvider';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
  MapView: 'MapView',
  Camera: 'Camera',
  ShapeSource: 'ShapeSource',
  LineLayer: 'LineLayer',
  CircleLayer: 'CircleLayer',
}));

const fetchMock = jest.fn();
const SOUTH_WEST = [expect.closeTo(-0.1, 6), expect.closeTo(51.5, 6)];
const NORTH_EAST = [expect.closeTo(-0.09, 6), expect.closeTo(51.51, 6)];

function renderStreetMap(isLive: boolean) {
  const { StreetMap } = createDeviceMapProvider();
  const route = extendRoute(null, [
    createPoint(0, 0),
    createPoint(400, 0, { lat: 51.51, lon: -0.09 }),
  ])!;
  render(
    <StreetMap route={route} isLive={isLive} insets={{ top: 0, bottom: 0 }} onLoad={jest.fn()} />,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.fetch = fetchMock.mockResolvedValue({ ok: true, status: 200 });
  Constants.expoConfig!.extra = { mapboxAccessToken: 'pk.test' };
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([undefined, '', ' ', {}])(
  'token %j uses neither the SDK nor the network',
  async (token) => {
    Constants.expoConfig!.extra = { mapboxAccessToken: token };

    expect(await createDeviceMapProvider().prepareMap()).toBe('unavailable');
    for (const mock of [fetchMock, setAccessToken, setTelemetryEnabled]) {
      expect(mock).not.toHaveBeenCalled();
    }
  },
);

test.each([
  [200, 'available'],
  [401, 'unavailable'],
  [403, 'unavailable'],
  [503, 'offline'],
])('HTTP status %d means %s', async (status, expectedStatus) => {
  fetchMock.mockResolvedValue({ ok: status === 200, status });

  expect(await createDeviceMapProvider().prepareMap()).toBe(expectedStatus);
});

test('a request that times out means offline', async () => {
  jest.useFakeTimers();
  fetchMock.mockImplementation(
    (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );

  const statusPromise = createDeviceMapProvider().prepareMap();
  jest.advanceTimersByTime(10_000);

  expect(await statusPromise).toBe('offline');
});

test('telemetry is turned off once, after the token is set', async () => {
  const provider = createDeviceMapProvider();

  await provider.prepareMap();
  await provider.prepareMap();

  const { calls, invocationCallOrder } = jest.mocked(setTelemetryEnabled).mock;
  expect(calls).toEqual([[false]]);
  expect(jest.mocked(setAccessToken).mock.invocationCallOrder[0]).toBeLessThan(
    invocationCallOrder[0]!,
  );
});

test('the line is GeoJSON, with longitude first', () => {
  renderStreetMap(false);

  const [feature] = screen.root.findByProps({ id: 'currentLineLayer' }).parent!.props.shape
    .features;
  expect(feature.geometry).toEqual({ type: 'LineString', coordinates: [SOUTH_WEST, NORTH_EAST] });
});

test('a static map fits the route', () => {
  renderStreetMap(false);

  expect(screen.root.findByType(Camera).props.bounds).toEqual({ ne: NORTH_EAST, sw: SOUTH_WEST });
});

test('a live map follows the position', () => {
  renderStreetMap(true);

  expect(screen.root.findByType(Camera).props.centerCoordinate).toEqual(NORTH_EAST);
});
