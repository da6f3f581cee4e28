package database

import (
	"context"
	"database/sql"
	"fmt"
)

// CheckIntegrity returns an error that lists the first damaged structures or broken references.
func CheckIntegrity(ctx context.Context, pool *sql.DB) error {
	var problems sql.NullString
	err := pool.QueryRowContext(ctx, `
		SELECT group_concat(problem, char(10)) FROM (
			SELECT integrity_check AS problem FROM pragma_integrity_check WHERE integrity_check <> 'ok'
			UNION ALL
			SELECT DISTINCT 'table ' || "table" || ' references a missing row of ' || parent FROM pragma_foreign_key_check
		)`).Scan(&problems)
	if err != nil {
		return fmt.Errorf("integrity check failed: %w", err)
	}
	if problems.Valid {
		return fmt.Errorf("integrity check failed:\n%s", problems.String)
	}
	return nil
}
