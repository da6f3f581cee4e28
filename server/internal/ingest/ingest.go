// Package ingest validates and stores readings, allocations and snapshots.
package ingest

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"voisol/internal/database"
	"voisol/internal/openapi"
)

// recordsPerBatch bounds the records that a run holds in memory. It also bounds how long the server's
// writes wait for an import command, which in practice frees the write lock only between batches.
const recordsPerBatch = 20_000

// Service ingests records.
type Service struct {
	db      *database.DB
	now     func() time.Time
	publish func(openapi.LiveSnapshot)
}

// NewService returns a Service. publish, which may be nil, receives each snapshot
// that has become the newest of its home, after the commit.
func NewService(db *database.DB, now func() time.Time, publish func(openapi.LiveSnapshot)) *Service {
	return &Service{db: db, now: now, publish: publish}
}

// Options adjusts one run of Ingest.
type Options struct {
	// DryRun validates every record and stores nothing.
	DryRun bool
	// MaxRejections caps the listed rejections; 0 lists all. The count is always complete.
	MaxRejections int
	// OnProgress, if set, receives the result so far after each batch.
	OnProgress func(openapi.IngestResult)
}

// Ingest validates and stores every record of source. A rejected record never blocks the others.
// After an error, the records that the result counts as accepted are committed.
func (s *Service) Ingest(ctx context.Context, kind Kind, source Source, options Options) (openapi.IngestResult, error) {
	validator, err := newValidator(s.db.Read(ctx), s.now)
	if err != nil {
		return openapi.IngestResult{}, err
	}
	run := &ingestRun{
		source:    source,
		options:   options,
		validator: validator,
		result:    openapi.IngestResult{Rejected: []openapi.Rejection{}},
		counts:    rejectionCounts{},
	}
	switch kind {
	case KindReadings:
		err = ingestBatches(ctx, run, validator.parseReading, func(rows []*reading) error {
			return storeIntervals(ctx, s.db, readingColumns, rows)
		})
	case KindAllocations:
		err = ingestBatches(ctx, run, validator.parseAllocation, func(rows []*allocation) error {
			return storeIntervals(ctx, s.db, allocationColumns, rows)
		})
	case KindSnapshots:
		err = ingestBatches(ctx, run, validator.parseSnapshot, func(rows []*snapshot) error {
			return s.storeSnapshots(ctx, rows)
		})
	default:
		err = fmt.Errorf("unknown record kind %q", kind)
	}
	if len(run.counts) > 0 && !options.DryRun {
		err = errors.Join(err, run.counts.store(ctx, s.db, s.now()))
	}
	return run.result, err
}

// ingestRun is the state of one call of Ingest.
type ingestRun struct {
	source    Source
	options   Options
	validator *validator
	result    openapi.IngestResult
	counts    rejectionCounts
	nextIndex int
}

func (r *ingestRun) reject(record *Record, failure *violation) {
	r.result.RejectedCount++
	r.counts.add(r.validator, record, failure.code)
	if r.options.MaxRejections == 0 || len(r.result.Rejected) < r.options.MaxRejections {
		r.result.Rejected = append(r.result.Rejected, newRejection(r.nextIndex, record, failure))
	}
}

func ingestBatches[Row any](
	ctx context.Context, run *ingestRun, parse func(*Record) (Row, *violation), store func([]Row) error,
) error {
	for ctx.Err() == nil {
		rows, readErr := readBatch(run, parse)
		if len(rows) > 0 && !run.options.DryRun {
			if err := store(rows); err != nil {
				return err
			}
		}
		run.result.AcceptedCount += len(rows)
		if errors.Is(readErr, io.EOF) {
			return nil
		}
		if readErr != nil {
			return fmt.Errorf("read record %d: %w", run.nextIndex, readErr)
		}
		if run.options.OnProgress != nil {
			run.options.OnProgress(run.result)
		}
	}
	return ctx.Err()
}

// readBatch returns the valid rows among the next recordsPerBatch records, and the source's error.
func readBatch[Row any](run *ingestRun, parse func(*Record) (Row, *violation)) ([]Row, error) {
	var rows []Row
	var record Record
	for range recordsPerBatch {
		record = Record{}
		if err := run.source.Read(&record); err != nil {
			return rows, err
		}
		if row, failure := parse(&record); failure != nil {
			run.reject(&record, failure)
		} else {
			rows = append(rows, row)
		}
		run.nextIndex++
	}
	return rows, nil
}
