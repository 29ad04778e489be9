// Every column that holds user text follows a `padding` column of one page, which places the text
// on overflow pages. `secure_delete` erases those completely, but it misses the stale copies of
// rows that SQLite leaves on B-tree pages when it rebalances them.
const CREATE_VERSION_1 = `
CREATE TABLE comparisons (
  id TEXT NOT NULL PRIMARY KEY,
  case_mode TEXT NOT NULL,
  whitespace_mode TEXT NOT NULL,
  source_line_count INTEGER NOT NULL,
  revised_line_count INTEGER NOT NULL,
  last_summary_json TEXT,
  is_summary_stale INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  padding BLOB NOT NULL DEFAULT (zeroblob(4096)),
  title TEXT NOT NULL,
  folded_title TEXT NOT NULL
) STRICT;
CREATE INDEX comparisons_by_updated_at ON comparisons (updated_at);

CREATE TABLE comparison_texts (
  record_id TEXT NOT NULL REFERENCES comparisons (id) ON DELETE CASCADE,
  side TEXT NOT NULL,
  offset_map_json TEXT NOT NULL,
  padding BLOB NOT NULL DEFAULT (zeroblob(4096)),
  folded_text TEXT NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (record_id, side)
) STRICT;

CREATE TABLE snapshots (
  id TEXT NOT NULL PRIMARY KEY,
  comparison_id TEXT REFERENCES comparisons (id) ON DELETE SET NULL,
  case_mode TEXT NOT NULL,
  whitespace_mode TEXT NOT NULL,
  summary_json TEXT NOT NULL,
  algorithm_version TEXT NOT NULL,
  content_hash TEXT NOT NULL,
  frozen_at INTEGER NOT NULL,
  padding BLOB NOT NULL DEFAULT (zeroblob(4096)),
  title TEXT NOT NULL,
  folded_title TEXT NOT NULL,
  note TEXT NOT NULL,
  folded_note TEXT NOT NULL
) STRICT;
CREATE INDEX snapshots_by_frozen_at ON snapshots (frozen_at);
CREATE INDEX snapshots_by_comparison ON snapshots (comparison_id, frozen_at);

CREATE TABLE snapshot_texts (
  record_id TEXT NOT NULL REFERENCES snapshots (id) ON DELETE CASCADE,
  side TEXT NOT NULL,
  offset_map_json TEXT NOT NULL,
  padding BLOB NOT NULL DEFAULT (zeroblob(4096)),
  folded_text TEXT NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (record_id, side)
) STRICT;

CREATE TABLE snapshot_diffs (
  record_id TEXT NOT NULL PRIMARY KEY REFERENCES snapshots (id) ON DELETE CASCADE,
  padding BLOB NOT NULL DEFAULT (zeroblob(4096)),
  diff_json TEXT NOT NULL
) STRICT;

CREATE TRIGGER reject_snapshot_update
BEFORE UPDATE OF id, case_mode, whitespace_mode, summary_json, algorithm_version, content_hash,
  frozen_at, padding, title, folded_title, note, folded_note ON snapshots
BEGIN SELECT RAISE(ABORT, 'Snapshots are immutable'); END;

CREATE TRIGGER reject_snapshot_parent_update
BEFORE UPDATE OF comparison_id ON snapshots WHEN NEW.comparison_id IS NOT NULL
BEGIN SELECT RAISE(ABORT, 'Snapshots are immutable'); END;

CREATE TRIGGER reject_snapshot_text_update BEFORE UPDATE ON snapshot_texts
BEGIN SELECT RAISE(ABORT, 'Snapshots are immutable'); END;

CREATE TRIGGER reject_snapshot_diff_update BEFORE UPDATE ON snapshot_diffs
BEGIN SELECT RAISE(ABORT, 'Snapshots are immutable'); END;
`;

/**
 * The script at index N upgrades schema version N to N + 1. Append only: installed databases have
 * already run each released script.
 */
export const MIGRATIONS: readonly string[] = [CREATE_VERSION_1];
