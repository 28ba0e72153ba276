import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import Constants from 'expo-constants';
import { z } from 'zod';
import type { MapProvider, MapStatus } from '../mapProvider';
import { MapboxStreetMap, STYLE_IDS } from './MapboxStreetMap';

const STYLE_ENDPOINT = `https://api.mapbox.com/styles/v1/${STYLE_IDS.light}`;
const REQUEST_TIMEOUT_MS = 10_000;
const REFUSAL_STATUS_CODES = [401, 403];

const accessTokenSchema = z.string().trim().min(1);

/** Requests the map's style, because the SDK reports no loading errors on Android. */
async function checkAccessToken(accessToken: string): Promise<MapStatus> {
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const url = `${STYLE_ENDPOINT}?access_token=${encodeURIComponent(accessToken)}`;
    const response = await fetch(url, { signal: abortController.signal });
    if (response.ok) return 'available';
    return REFUSAL_STATUS_CODES.includes(response.status) ? 'unavailable' : 'offline';
  } catch {
    return 'offline';
  } finally {
    clearTimeout(timeoutId);
  }
}

async function initializeSdk(): Promise<MapStatus> {
  const token = accessTokenSchema.safeParse(Constants.expoConfig?.extra?.mapboxAccessToken);
  // Without a token, creating a map crashes on Android, and `setTelemetryEnabled` creates one.
  if (!token.success) return 'unavailable';

  const status = await checkAccessToken(token.data);
  if (status === 'available') {
    await setAccessToken(token.data);
    setTelemetryEnabled(false);
  }
  return status;
}

export function createDeviceMapProvider(): MapProvider {
  let status: MapStatus | undefined;
  async function prepareMap(): Promise<MapStatus> {
    if (status !== 'available') status = await initializeSdk();
    return status;
  }
  return { prepareMap, StreetMap: MapboxStreetMap };
}
