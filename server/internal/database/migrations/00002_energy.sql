-- +goose Up

-- Times are epoch seconds unless the column name says otherwise.

-- One row holds an interval's reading and its allocation. Either may arrive first, so each
-- half is NULL until it does. Sharing the row spares every query a join.
CREATE TABLE intervals (
    home_key              INTEGER NOT NULL REFERENCES homes (key),
    start                 INTEGER NOT NULL,
    direct_self_wh        INTEGER,
    battery_charge_wh     INTEGER,
    battery_discharge_wh  INTEGER,
    export_wh             INTEGER,
    import_wh             INTEGER,
    -- 1 when import_wh was sent as meterImportWh, 0 when it was sent as gridImportWh.
    import_includes_share INTEGER,
    allocated_received_wh INTEGER,
    allocated_given_wh    INTEGER,
    -- Kept as reported; no total uses these two.
    production_wh         INTEGER,
    soc_pct               REAL,
    PRIMARY KEY (home_key, start)
) STRICT, WITHOUT ROWID;

-- The only definition of the per-interval split. Its columns match those of the rollups.
CREATE VIEW interval_flows AS
SELECT
    home_key,
    start,
    1 AS reading_count,
    allocated_given_wh IS NULL AS pending_count,
    direct_self_wh,
    battery_charge_wh,
    battery_discharge_wh,
    CASE
        WHEN allocated_received_wh IS NULL OR NOT import_includes_share THEN import_wh
        WHEN allocated_received_wh > import_wh THEN 0
        ELSE import_wh - allocated_received_wh
    END AS grid_import_wh,
    CASE
        WHEN allocated_received_wh IS NULL THEN 0
        WHEN import_includes_share AND allocated_received_wh > import_wh THEN import_wh
        ELSE allocated_received_wh
    END AS shared_received_wh,
    CASE
        WHEN allocated_given_wh IS NULL THEN 0
        WHEN allocated_given_wh > export_wh THEN export_wh
        ELSE allocated_given_wh
    END AS shared_given_wh,
    CASE WHEN export_wh > allocated_given_wh THEN export_wh - allocated_given_wh ELSE 0 END AS surplus_wh,
    CASE WHEN allocated_given_wh IS NULL THEN export_wh ELSE 0 END AS pending_export_wh
FROM intervals
WHERE direct_self_wh IS NOT NULL;

-- Sums of interval_flows per local day. A day without a reading has no row.
CREATE TABLE daily_rollups (
    home_key             INTEGER NOT NULL REFERENCES homes (key),
    start                INTEGER NOT NULL,
    reading_count        INTEGER NOT NULL,
    pending_count        INTEGER NOT NULL,
    direct_self_wh       INTEGER NOT NULL,
    battery_charge_wh    INTEGER NOT NULL,
    battery_discharge_wh INTEGER NOT NULL,
    grid_import_wh       INTEGER NOT NULL,
    shared_received_wh   INTEGER NOT NULL,
    shared_given_wh      INTEGER NOT NULL,
    surplus_wh           INTEGER NOT NULL,
    pending_export_wh    INTEGER NOT NULL,
    PRIMARY KEY (home_key, start)
) STRICT, WITHOUT ROWID;

-- Sums of daily_rollups per local month.
CREATE TABLE monthly_rollups (
    home_key             INTEGER NOT NULL REFERENCES homes (key),
    start                INTEGER NOT NULL,
    reading_count        INTEGER NOT NULL,
    pending_count        INTEGER NOT NULL,
    direct_self_wh       INTEGER NOT NULL,
    battery_charge_wh    INTEGER NOT NULL,
    battery_discharge_wh INTEGER NOT NULL,
    grid_import_wh       INTEGER NOT NULL,
    shared_received_wh   INTEGER NOT NULL,
    shared_given_wh      INTEGER NOT NULL,
    surplus_wh           INTEGER NOT NULL,
    pending_export_wh    INTEGER NOT NULL,
    PRIMARY KEY (home_key, start)
) STRICT, WITHOUT ROWID;

-- Derived from intervals, like the rollups.
CREATE TABLE interval_bounds (
    home_key              INTEGER PRIMARY KEY REFERENCES homes (key),
    first_reading_start   INTEGER,
    last_reading_start    INTEGER,
    last_allocation_start INTEGER
) STRICT;

-- The newest snapshot of each home.
CREATE TABLE snapshots (
    home_key INTEGER PRIMARY KEY REFERENCES homes (key),
    at_ms    INTEGER NOT NULL,
    pv_w     INTEGER NOT NULL,
    load_w   INTEGER NOT NULL,
    soc_pct  REAL
) STRICT;

-- The later of the newest snapshot and the end of the newest interval; NULL with neither.
CREATE VIEW home_activity AS
SELECT
    homes.key AS home_key,
    nullif(max(ifnull(last_reading_start + 900, 0), ifnull(at_ms / 1000, 0)), 0) AS last_reading_at
FROM homes
LEFT JOIN interval_bounds ON interval_bounds.home_key = homes.key
LEFT JOIN snapshots ON snapshots.home_key = homes.key;

-- Rejected records, counted per hour so that a faulty sender cannot grow the table with each request.
CREATE TABLE rejection_counts (
    hour_start   INTEGER NOT NULL,
    meter_id     TEXT    NOT NULL,
    code         TEXT    NOT NULL,
    record_count INTEGER NOT NULL,
    last_at      INTEGER NOT NULL,
    PRIMARY KEY (hour_start, meter_id, code)
) STRICT, WITHOUT ROWID;
