-- Instants are epoch seconds. Dates are YYYY-MM-DD in Europe/Paris.

-- +goose Up
CREATE TABLE home_groups (
    id              TEXT PRIMARY KEY,
    name            TEXT NOT NULL,
    normalized_name TEXT NOT NULL UNIQUE,
    created_at      INTEGER NOT NULL
) STRICT;

-- Interval tables reference the integer key, which keeps them small. The API exposes only id.
CREATE TABLE homes (
    key                  INTEGER PRIMARY KEY,
    id                   TEXT NOT NULL UNIQUE,
    label                TEXT NOT NULL,
    group_id             TEXT REFERENCES home_groups (id) ON DELETE SET NULL,
    has_storage          INTEGER NOT NULL CHECK (has_storage IN (0, 1)),
    battery_capacity_kwh REAL,
    peak_kwp             REAL NOT NULL,
    meter_id             TEXT NOT NULL UNIQUE,
    archived_at          INTEGER,
    created_at           INTEGER NOT NULL
) STRICT;
CREATE INDEX homes_by_group ON homes (group_id);

CREATE TABLE users (
    id            TEXT PRIMARY KEY,
    email         TEXT NOT NULL UNIQUE,
    password_hash TEXT NOT NULL,
    role          TEXT NOT NULL CHECK (role IN ('tenant', 'operator')),
    locale        TEXT NOT NULL DEFAULT 'fr',
    created_at    INTEGER NOT NULL
) STRICT;

CREATE TABLE sessions (
    id         TEXT PRIMARY KEY,
    user_id    TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE password_resets (
    token_hash TEXT PRIMARY KEY,
    user_id    TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    status     TEXT NOT NULL CHECK (status IN ('pending', 'used', 'revoked')),
    expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX password_resets_by_user ON password_resets (user_id);

-- An ended tenancy outlives its user, because its end date limits what the next tenant may read.
-- email_hash recognises a returning tenant without keeping a deleted account's address.
CREATE TABLE tenancies (
    key          INTEGER PRIMARY KEY,
    home_key     INTEGER NOT NULL REFERENCES homes (key),
    user_id      TEXT REFERENCES users (id) ON DELETE SET NULL,
    email_hash   TEXT NOT NULL,
    history_from TEXT,
    started_at   INTEGER NOT NULL,
    ended_at     INTEGER,
    CHECK (user_id IS NOT NULL OR ended_at IS NOT NULL)
) STRICT;
CREATE INDEX tenancies_by_home ON tenancies (home_key);
CREATE UNIQUE INDEX active_tenancy_by_home ON tenancies (home_key) WHERE ended_at IS NULL;
CREATE UNIQUE INDEX active_tenancy_by_user ON tenancies (user_id) WHERE ended_at IS NULL;

CREATE TABLE invitations (
    key          INTEGER PRIMARY KEY,
    id           TEXT NOT NULL UNIQUE,
    home_key     INTEGER NOT NULL REFERENCES homes (key),
    email        TEXT NOT NULL,
    locale       TEXT NOT NULL,
    history_from TEXT,
    token_hash   TEXT NOT NULL UNIQUE,
    status       TEXT NOT NULL CHECK (status IN ('pending', 'accepted', 'revoked', 'expired')),
    expires_at   INTEGER NOT NULL,
    created_at   INTEGER NOT NULL
) STRICT;
CREATE INDEX invitations_by_home ON invitations (home_key);
CREATE UNIQUE INDEX pending_invitation_by_home ON invitations (home_key) WHERE status = 'pending';

-- The app generates id, so it is unique per user only. key gives the order of creation.
CREATE TABLE appliances (
    key        INTEGER PRIMARY KEY,
    user_id    TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id         TEXT NOT NULL,
    name       TEXT NOT NULL,
    power_w    INTEGER NOT NULL,
    cycle_min  INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    UNIQUE (user_id, id)
) STRICT;
