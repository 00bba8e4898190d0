const CREATE_INITIAL_SCHEMA = `
  CREATE TABLE pieces (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    performed_at TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('distance', 'time', 'interval')),
    preset_key TEXT,
    distance_m INTEGER,
    duration_tenths INTEGER,
    split_tenths INTEGER NOT NULL,
    stroke_rate INTEGER,
    drag_factor INTEGER,
    feel_tag TEXT,
    is_sample INTEGER NOT NULL,
    pb_candidate INTEGER NOT NULL,
    -- Derived on every write, for filtering, sorting and grouping.
    performed_at_ms INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    total_distance_m INTEGER NOT NULL,
    setup_key TEXT NOT NULL,
    -- Last, so that a scan does not read through long text.
    notes TEXT NOT NULL
  ) STRICT;

  -- Each sort index includes the filter columns, so a scan skips pieces without reading them.
  CREATE INDEX pieces_by_date ON pieces (
    performed_at_ms, created_at, id, local_date, total_distance_m, drag_factor, feel_tag
  );
  CREATE INDEX pieces_by_split ON pieces (
    split_tenths, performed_at_ms, local_date, total_distance_m, drag_factor, feel_tag
  );
  CREATE INDEX pieces_by_drag_ascending ON pieces (
    drag_factor, performed_at_ms DESC, local_date, total_distance_m, feel_tag
  );
  CREATE INDEX pieces_by_drag_descending ON pieces (
    drag_factor DESC, performed_at_ms DESC, local_date, total_distance_m, feel_tag
  );
  CREATE INDEX pieces_by_setup ON pieces (
    is_sample, setup_key, performed_at_ms, created_at, id,
    kind, performed_at, distance_m, duration_tenths, split_tenths
  );
  CREATE INDEX pieces_by_preset ON pieces (
    is_sample, preset_key, setup_key, performed_at_ms
  );
  CREATE INDEX pieces_by_candidate ON pieces (pb_candidate, is_sample, performed_at_ms)
    WHERE pb_candidate = 1;

  CREATE TABLE interval_rows (
    id TEXT NOT NULL,
    piece_id TEXT NOT NULL REFERENCES pieces (id) ON DELETE CASCADE,
    row_order INTEGER NOT NULL,
    work_distance_m INTEGER,
    work_duration_tenths INTEGER,
    split_tenths INTEGER,
    stroke_rate INTEGER,
    rest_tenths INTEGER NOT NULL,
    PRIMARY KEY (piece_id, row_order),
    CHECK ((work_distance_m IS NULL) <> (work_duration_tenths IS NULL))
  ) STRICT, WITHOUT ROWID;

  -- A cache with one row for each piece that set a personal best.
  CREATE TABLE personal_bests (
    piece_id TEXT PRIMARY KEY REFERENCES pieces (id) ON DELETE CASCADE,
    preset_key TEXT NOT NULL,
    value_tenths INTEGER,
    value_m INTEGER,
    previous_piece_id TEXT,
    achieved_at TEXT NOT NULL,
    is_current INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX personal_bests_by_preset ON personal_bests (preset_key);
  CREATE UNIQUE INDEX current_personal_bests ON personal_bests (is_current, preset_key)
    WHERE is_current = 1;
`;

/**
 * The script at index N upgrades `user_version` from N to N + 1.
 * Append only: a released script has already run on users' databases.
 */
export const MIGRATIONS: readonly string[] = [CREATE_INITIAL_SCHEMA];
