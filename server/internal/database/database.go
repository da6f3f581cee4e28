// Package database opens the SQLite file and keeps its schema current.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
	"runtime"

	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	fileMode      = 0o600
	directoryMode = 0o700

	// The busy timeout lets a command write while the server is running.
	commonOptions = "_busy_timeout=10000&_foreign_keys=on&_stmt_cache_size=64"
	writerOptions = commonOptions + "&_journal_mode=WAL&_synchronous=FULL&_txlock=immediate"
	readerOptions = commonOptions + "&_query_only=on"
)

// DB holds a pool of read-only connections and the single write connection.
// SQLite allows one writer at a time, so writes queue in Go instead of polling for the lock.
type DB struct {
	Reader *gorm.DB
	Writer *gorm.DB

	pools []*sql.DB
}

// Open creates the database at path if it is absent and applies pending migrations.
func Open(ctx context.Context, path string) (*DB, error) {
	db := &DB{}
	if err := db.connect(ctx, path); err != nil {
		return nil, errors.Join(fmt.Errorf("open database %s: %w", path, err), db.Close())
	}
	return db, nil
}

// WithReadOnly runs operation on the database at path, which it neither creates nor migrates.
func WithReadOnly(path string, operation func(pool *sql.DB) error) error {
	pool, err := openSQLite(path, commonOptions+"&mode=ro")
	if err != nil {
		return err
	}
	return errors.Join(operation(pool), pool.Close())
}

// Read returns the reader pool bound to ctx.
func (db *DB) Read(ctx context.Context) *gorm.DB {
	return db.Reader.WithContext(ctx)
}

// Write runs operation in a write transaction, which commits when operation returns nil.
func (db *DB) Write(ctx context.Context, operation func(tx *gorm.DB) error) error {
	return db.Writer.WithContext(ctx).Transaction(operation)
}

// Close closes every connection.
func (db *DB) Close() error {
	var err error
	for _, pool := range db.pools {
		err = errors.Join(err, pool.Close())
	}
	return err
}

func (db *DB) connect(ctx context.Context, path string) error {
	err := createPrivateFile(path)
	if err != nil {
		return err
	}
	if db.Writer, err = db.openPool(path, writerOptions, 1); err != nil {
		return err
	}
	if err := migrate(ctx, db.pools[0]); err != nil {
		return err
	}
	db.Reader, err = db.openPool(path, readerOptions, max(8, 2*runtime.GOMAXPROCS(0)))
	return err
}

func (db *DB) openPool(path, options string, connectionCount int) (*gorm.DB, error) {
	pool, err := openSQLite(path, options)
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)
	db.pools = append(db.pools, pool)

	// GORM's logger is off because it prints bound values, which include hashes and addresses.
	return gorm.Open(sqlite.New(sqlite.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
}

func openSQLite(path, options string) (*sql.DB, error) {
	absolutePath, err := filepath.Abs(path)
	if err != nil {
		return nil, err
	}
	dsn := url.URL{Scheme: "file", Path: filepath.ToSlash(absolutePath), RawQuery: options}
	return sql.Open(sqlite.DriverName, dsn.String())
}

// createPrivateFile leaves an owner-only file at path. SQLite gives its -wal and -shm files the same mode.
func createPrivateFile(path string) error {
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	// An existing file is never opened: closing it would release this process's SQLite locks.
	file, err := os.OpenFile(filepath.Clean(path), os.O_CREATE|os.O_EXCL|os.O_WRONLY, fileMode)
	if err == nil {
		return file.Close()
	}
	if !errors.Is(err, fs.ErrExist) {
		return err
	}
	info, err := os.Stat(path)
	if err != nil {
		return err
	}
	if !info.Mode().IsRegular() {
		return errors.New("the path is not a regular file")
	}
	return os.Chmod(path, fileMode)
}
