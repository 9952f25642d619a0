-- Up Migration

CREATE TABLE scenario_groups (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  -- The name with case and spacing normalized.
  match_key text NOT NULL,
  sort_order integer NOT NULL,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, match_key)
);

CREATE TABLE scenarios (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  group_id uuid NOT NULL,
  name text NOT NULL,
  match_key text NOT NULL,
  sort_order integer NOT NULL,
  widgets jsonb NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, match_key),
  FOREIGN KEY (workspace_id, group_id) REFERENCES scenario_groups ON DELETE CASCADE
);

-- The foreign keys delete a grant with its membership, and a favorite with its grant.
CREATE TABLE scenario_grants (
  workspace_id uuid NOT NULL,
  user_id uuid NOT NULL,
  scenario_id uuid NOT NULL,
  PRIMARY KEY (workspace_id, user_id, scenario_id),
  FOREIGN KEY (workspace_id, user_id) REFERENCES memberships ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, scenario_id) REFERENCES scenarios ON DELETE CASCADE
);

CREATE INDEX ON scenario_grants (workspace_id, scenario_id);

CREATE TABLE favorites (
  workspace_id uuid NOT NULL,
  user_id uuid NOT NULL,
  scenario_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (workspace_id, user_id, scenario_id),
  FOREIGN KEY (workspace_id, user_id, scenario_id) REFERENCES scenario_grants ON DELETE CASCADE
);

-- Period rollups are derived from the daily rollups by each import, and hold the JSON text that the API sends.
CREATE TABLE period_rollups (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  period text NOT NULL,
  range_json text NOT NULL,
  kpis_json text NOT NULL,
  -- The reply with daily points; null when `kpis_json` already has them.
  daily_kpis_json text,
  PRIMARY KEY (workspace_id, period)
);

-- One row per period and distinct widget definition, shared by the scenarios that use it.
CREATE TABLE widget_rollups (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  period text NOT NULL,
  widget jsonb NOT NULL,
  widget_json text NOT NULL,
  PRIMARY KEY (workspace_id, period, widget)
);

-- MAIN keeps a value in its row whenever it fits, which saves a TOAST index scan per request.
ALTER TABLE period_rollups ALTER range_json SET STORAGE MAIN, ALTER kpis_json SET STORAGE MAIN;
ALTER TABLE widget_rollups ALTER widget_json SET STORAGE MAIN;
