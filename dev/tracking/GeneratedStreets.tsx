import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { projectCoordinate, type Coordinate } from '../../src/domain/tracking/coordinate';
import { formatSvgPath, type Polyline } from '../../src/domain/tracking/planeGeometry';
import type { Viewport } from '../../src/domain/tracking/routeViewport';
import { useActiveColorScheme } from '../../src/theme/useTheme';
import { createRandomGenerator } from '../random';
import { getIntersection, GRID_ORIGIN } from './streetGrid';

const GRID_INDEXES = Array.from({ length: 61 }, (_, index) => index - 30);
const MAIN_STREET_INTERVAL = 5;
const PARK_PROBABILITY = 0.035;
const MAP_COLORS = {
  light: { street: '#FFFFFF', park: '#D9E8CF', river: '#C9E0F0' },
  dark: { street: '#414145', park: '#26382B', river: '#203850' },
};

function createStreetsPath(interval: number): string {
  const streets = GRID_INDEXES.filter((index) => index % interval === 0).flatMap((index) => [
    GRID_INDEXES.map((row) => getIntersection(index, row)),
    GRID_INDEXES.map((column) => getIntersection(column, index)),
  ]);
  return formatSvgPath(streets, 0);
}

function createParksPath(): string {
  const generateRandom = createRandomGenerator(7);
  function createPark(column: number, row: number): Polyline {
    const endColumn = column + Math.ceil(generateRandom() * 2);
    const endRow = row + Math.ceil(generateRandom() * 2);
    return [
      getIntersection(column, row),
      getIntersection(endColumn, row),
      getIntersection(endColumn, endRow),
      getIntersection(column, endRow),
    ];
  }
  const parks = GRID_INDEXES.flatMap((column) =>
    GRID_INDEXES.filter(() => generateRandom() < PARK_PROBABILITY).map((row) =>
      createPark(column, row),
    ),
  );
  return formatSvgPath(parks, 0);
}

const STREETS_PATH = createStreetsPath(1);
const MAIN_STREETS_PATH = createStreetsPath(MAIN_STREET_INTERVAL);
const PARKS_PATH = createParksPath();
const RIVER_PATH = formatSvgPath(
  [GRID_INDEXES.map((column) => getIntersection(column, 3.5 + 1.6 * Math.sin(column / 3)))],
  0,
);

/** The invented town, in meters from `origin`. */
export function GeneratedStreets(props: { origin: Coordinate; viewport: Viewport }): ReactNode {
  const { metersPerPoint } = props.viewport;
  const { x, y } = projectCoordinate(GRID_ORIGIN, props.origin);
  const colors = MAP_COLORS[useActiveColorScheme()];
  return (
    <G transform={`translate(${x} ${y})`} fill="none" strokeLinejoin="round">
      <Path d={PARKS_PATH} fill={colors.park} />
      <Path d={RIVER_PATH} stroke={colors.river} strokeWidth={60} />
      <Path d={STREETS_PATH} stroke={colors.street} strokeWidth={6 + 0.5 * metersPerPoint} />
      <Path d={MAIN_STREETS_PATH} stroke={colors.street} strokeWidth={12 + 2 * metersPerPoint} />
    </G>
  );
}
