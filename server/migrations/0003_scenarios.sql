-- Up Migration

CREATE TABLE scenario_groups (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  sort_order integer NOT NULL,
  PRIMARY KEY (workspace_id, id)
);
