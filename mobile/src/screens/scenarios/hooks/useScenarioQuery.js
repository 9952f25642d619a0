import { getScenario } from '../../../redux/endpoints/scenarios.js';
import { usePeriod } from '../../../redux/usePeriod.js';
import { useWorkspaceQuery } from '../../../redux/useWorkspaceQuery.js';

/** Returns the `query` of a scenario for the remembered period, and the `selectorProps` of a PeriodSelector. */
export function useScenarioQuery(scenarioId) {
  const [period, setPeriod] = usePeriod();
  const query = useWorkspaceQuery(getScenario, { scenarioId, period });
  return { query, selectorProps: { value: period, onChange: setPeriod } };
}
