-- Mail always uses locale. The app uses it only once the user has chosen it.

-- +goose Up
ALTER TABLE users ADD COLUMN is_locale_chosen INTEGER NOT NULL DEFAULT 0 CHECK (is_locale_chosen IN (0, 1));
