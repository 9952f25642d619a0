-- Up Migration

CREATE TABLE reports (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  period text NOT NULL CHECK (period IN ('7d', '30d')),
  prior_start date NOT NULL,
  period_start date NOT NULL,
  period_end date NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'ready', 'failed')),
  -- An import or a new currency increments `data_version`. The content is current while `generated_version` equals it.
  data_version integer NOT NULL DEFAULT 1,
  generated_version integer NOT NULL DEFAULT 0,
  -- Whether the first publication sends notifications.
  should_notify boolean NOT NULL DEFAULT true,
  headline text,
  importance text CHECK (importance IN ('low', 'normal', 'high')),
  is_prior_partial boolean NOT NULL DEFAULT false,
  -- The list item and the full report as the API returns them, without `isRead`.
  preview json,
  content json,
  -- The currency in which the summary states its amounts.
  summary_currency text,
  summary_source text CHECK (summary_source IN ('model', 'template')),
  -- Why a configured model did not write the summary.
  fallback_reason text,
  failure_message text,
  created_at timestamptz(3) NOT NULL,
  revised_at timestamptz(3),
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, period, period_end),
  CHECK (status <> 'ready' OR content IS NOT NULL)
);

CREATE INDEX ON reports (id);
CREATE INDEX ON reports (workspace_id, created_at DESC, id DESC) WHERE status = 'ready';

-- Periods whose report an administrator deleted; the schedule skips them.
CREATE TABLE deleted_reports (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  period text NOT NULL,
  period_end date NOT NULL,
  PRIMARY KEY (workspace_id, period, period_end)
);

CREATE TABLE report_reads (
  workspace_id uuid NOT NULL,
  report_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  read_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (workspace_id, user_id, report_id),
  FOREIGN KEY (workspace_id, report_id) REFERENCES reports ON DELETE CASCADE
);

CREATE INDEX ON report_reads (workspace_id, report_id);
