// SQL conditions on a row of `reports`.

/** A report whose period has an unfinished day waits for it, so that the day cannot read as a fall. */
export const IS_OUTDATED = `(reports.generated_version < reports.data_version AND EXISTS (
  SELECT FROM workspaces WHERE workspaces.id = reports.workspace_id AND workspaces.data_end_date >= reports.period_end
))`;

/** No report of the same period length ends later. */
export const IS_NEWEST = `NOT EXISTS (
  SELECT FROM reports AS later
  WHERE later.workspace_id = reports.workspace_id AND later.period = reports.period
    AND later.period_end > reports.period_end
)`;
