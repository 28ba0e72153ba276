import { z } from 'zod';
import { SCENARIO_NAMES, type ScenarioName } from './scenarios/scenarios';

const SCENARIO_KEY = 'previewScenario';
const CLOCK_OFFSET_KEY = 'previewClockOffsetMs';

const scenarioNameSchema = z.enum(SCENARIO_NAMES);

export function getActiveScenarioName(): ScenarioName {
  return scenarioNameSchema.catch('fresh_install').parse(localStorage.getItem(SCENARIO_KEY));
}

export function getClockOffsetMs(): number {
  return Number(localStorage.getItem(CLOCK_OFFSET_KEY));
}

export function storeClockOffsetMs(offsetMs: number): void {
  localStorage.setItem(CLOCK_OFFSET_KEY, String(offsetMs));
}

export function loadScenario(name: ScenarioName): void {
  location.search = new URLSearchParams({ scenario: name }).toString();
}

/**
 * Stores `?scenario=NAME&time=ISO_8601` and removes it from the URL, so that a reload keeps the
 * data. Returns whether the URL named a scenario.
 */
export function consumeScenarioRequest(): boolean {
  const parameters = new URLSearchParams(location.search);
  if (!parameters.has('scenario')) return false;
  const time = parameters.get('time');
  localStorage.clear();
  localStorage.setItem(SCENARIO_KEY, scenarioNameSchema.parse(parameters.get('scenario')));
  storeClockOffsetMs(time === null ? 0 : Date.parse(time) - Date.now());
  history.replaceState(null, '', location.pathname);
  return true;
}
