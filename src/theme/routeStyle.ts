/** Sizes in points, shared by the street map and the plain drawing so that a route looks alike. */
export const ROUTE_STYLE = {
  lineWidth: 5,
  casingWidth: 9,
  startRadius: 6,
  /** The marker at the current position, or at the end of a finished route. */
  headRadius: 8,
  markerBorderWidth: 3,
  haloRadius: 22,
  haloOpacity: 0.2,
  /** The space between the route and the edges of the view. */
  padding: 32,
} as const;
