-- Up Migration

CREATE TABLE kpi_points (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  date date NOT NULL,
  sales numeric NOT NULL,
  cost numeric NOT NULL,
  orders integer NOT NULL,
  -- The dimensions that every row of this date was loaded with.
  dimension_ids integer[] NOT NULL DEFAULT '{}',
  -- True while the date has only the rows of an unfinished day. `workspaces.data_end_date` stays before such a date.
  is_partial boolean NOT NULL DEFAULT false,
  PRIMARY KEY (workspace_id, date)
);

-- One row per date and import whose rows are still loaded. The hashes are sums over the rows, so order has no effect.
CREATE TABLE import_fingerprints (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  date date NOT NULL,
  -- Over every imported column, and over sales alone.
  row_hash numeric NOT NULL,
  sales_hash numeric NOT NULL,
  -- The hash of one row that has an order id. A file that contains that row repeats this import.
  sample_hash bigint,
  -- Identifies the dimensions and the source of the cost and the order count.
  mapping_key text NOT NULL,
  PRIMARY KEY (workspace_id, date, row_hash)
);

-- The ids of dimensions, dimension values and combinations are unique within a workspace.
CREATE TABLE dimensions (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id integer NOT NULL,
  name text NOT NULL,
  -- Whether the import of the latest date had this dimension.
  is_active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (workspace_id, id)
);

CREATE TABLE dimension_values (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id integer NOT NULL,
  dimension_id integer NOT NULL,
  -- The label with case and spacing normalized.
  match_key text NOT NULL,
  label text NOT NULL,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, dimension_id, match_key)
);

-- One row per date and dimension value. `orders` counts the distinct orders that have a line with the value.
CREATE TABLE dimension_points (
  workspace_id uuid NOT NULL,
  dimension_id integer NOT NULL,
  date date NOT NULL,
  value_id integer NOT NULL,
  sales numeric NOT NULL,
  cost numeric NOT NULL,
  orders integer NOT NULL,
  PRIMARY KEY (workspace_id, dimension_id, date, value_id)
);

-- `value_ids` has one dimension value id for each dimension of the import, in ascending order of dimension id.
CREATE TABLE combinations (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id integer NOT NULL,
  value_ids integer[] NOT NULL,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, value_ids)
);

-- One row per date and combination. An order is shared evenly among its lines, so `orders` can be fractional.
CREATE TABLE combination_points (
  workspace_id uuid NOT NULL,
  date date NOT NULL,
  combination_id integer NOT NULL,
  sales numeric NOT NULL,
  cost numeric NOT NULL,
  orders double precision NOT NULL,
  PRIMARY KEY (workspace_id, date, combination_id)
);

-- These two tables have no foreign key, since its check would double the time that an import takes to fill them.
CREATE FUNCTION delete_workspace_points() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM dimension_points WHERE workspace_id = OLD.id;
  DELETE FROM combination_points WHERE workspace_id = OLD.id;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_workspace_points AFTER DELETE ON workspaces
FOR EACH ROW EXECUTE FUNCTION delete_workspace_points();

-- The amounts of each date's order with the largest sale, profit and loss. `value_ids` is the order's segment: the
-- dimension values that all its lines share, in ascending order of dimension id.
CREATE TABLE extreme_orders (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  date date NOT NULL,
  kind text NOT NULL CHECK (kind IN ('sale', 'profit', 'loss')),
  sales numeric NOT NULL,
  cost numeric NOT NULL,
  value_ids integer[] NOT NULL,
  PRIMARY KEY (workspace_id, date, kind)
);
