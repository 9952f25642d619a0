import { createNotFoundError } from '../core/errors.js';
import { findGrantedScenario, listGrantedScenarios, updateFavorite } from '../repositories/scenarioReading.js';
import { buildEmptyFigures } from '../scenarios/periodFigures.js';

const NOT_FOUND_MESSAGE = 'Scenario not found';

export const listScenariosJson = ({ pool }, query) => listGrantedScenarios(pool, query);

/** Returns the JSON text of a granted scenario with its widgets' data for `query.period`. */
export async function getScenarioJson({ pool, clock }, query) {
  const scenario = await findGrantedScenario(pool, query);
  if (scenario.membersJson === null) throw createNotFoundError(NOT_FOUND_MESSAGE);
  const rangeJson = scenario.rangeJson ?? JSON.stringify(buildEmptyFigures(query.period, clock.now()).range);
  return `{${scenario.membersJson},${rangeJson.slice(1)}`;
}

export async function setFavorite({ pool }, favorite) {
  if (!(await updateFavorite(pool, favorite))) throw createNotFoundError(NOT_FOUND_MESSAGE);
}
