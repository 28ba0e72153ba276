import type { ComponentType } from 'react';
import type { Route } from '../domain/tracking/route';

/** `unavailable` means a missing or refused token; `offline` means that the server gave no style. */
export type MapStatus = 'available' | 'unavailable' | 'offline';

export interface RouteViewProps {
  route: Route;
  /** Marks the current position, instead of the end of the route. */
  isLive: boolean;
  /** The heights at the top and bottom that other views cover. */
  insets: { top: number; bottom: number };
}

export interface StreetMapProps extends RouteViewProps {
  /** Called when the streets and the route are visible. */
  onLoad: () => void;
}

export interface MapProvider {
  /** `StreetMap` must not be mounted until this has resolved to `available`. */
  prepareMap: () => Promise<MapStatus>;
  StreetMap: ComponentType<StreetMapProps>;
}
