-- Up Migration

-- A device has one registration, which is deleted with the session that made it.
CREATE TABLE push_registrations (
  device_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  enabled boolean NOT NULL,
  -- SHA-256 of the device token.
  token_hash bytea NOT NULL UNIQUE,
  updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON push_registrations (user_id);
CREATE INDEX ON push_registrations (session_id);

-- The outbox. A message has no text of its own, so a revised headline needs no update here.
CREATE TABLE push_messages (
  workspace_id uuid NOT NULL,
  report_id uuid NOT NULL,
  device_id text NOT NULL REFERENCES push_registrations ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- The recipient. Delivery requires that the device still belongs to this user.
  user_id uuid NOT NULL,
  expires_at timestamptz NOT NULL DEFAULT now() + interval '7 days',
  PRIMARY KEY (workspace_id, report_id, device_id),
  FOREIGN KEY (workspace_id, report_id) REFERENCES reports ON DELETE CASCADE
);

CREATE INDEX ON push_messages (device_id);
