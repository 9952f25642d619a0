-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Trimmed and in lower case.
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  password_hash text NOT NULL,
  is_disabled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE workspaces (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  company_name text NOT NULL,
  currency text NOT NULL,
  time_zone text NOT NULL,
  platform_url text,
  -- The first loaded date and the last completely loaded date. Both are null before the first import.
  data_start_date date,
  data_end_date date,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE UNIQUE INDEX workspaces_name_key ON workspaces (lower(name));

CREATE TABLE memberships (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('viewer', 'admin')),
  PRIMARY KEY (workspace_id, user_id)
);

CREATE INDEX ON memberships (user_id);

-- Revoking a session deletes its row.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The refresh token that was used last. It and its direct successors are valid; any other token counts as reuse.
  current_token_hash bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_active_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON sessions (user_id);

CREATE VIEW active_sessions AS
SELECT sessions.id, sessions.user_id
FROM sessions
JOIN users ON users.id = sessions.user_id
WHERE NOT users.is_disabled AND sessions.last_active_at > now() - interval '90 days';

CREATE TABLE refresh_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  -- The token that was exchanged for this one; null for the token of the login.
  parent_hash bytea,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON refresh_tokens (session_id);

-- Devices from which a user has logged in. Each has a failed-login limit of its own.
CREATE TABLE known_devices (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_hash bytea NOT NULL,
  last_login_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, device_hash)
);

-- The columns are those of rate-limiter-flexible. `expire` is in milliseconds since the epoch.
CREATE TABLE login_counters (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
