// Package jobs runs background work on cron schedules.
package jobs

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/robfig/cron/v3"

	"voisol/internal/calendar"
)

// Job is work that recurs.
type Job struct {
	Name string
	// Schedule is a five-field cron expression in Paris time.
	Schedule string
	Run      func(ctx context.Context) error
}

// Start schedules jobs. The returned function stops the scheduler and waits for running jobs,
// which are cancelled through ctx.
func Start(ctx context.Context, jobs []Job) (stop func(), err error) {
	logger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	scheduler := cron.New(
		cron.WithLocation(calendar.Paris),
		cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	for _, job := range jobs {
		if _, err := scheduler.AddFunc(job.Schedule, func() { runJob(ctx, job) }); err != nil {
			return nil, fmt.Errorf("schedule job %q: %w", job.Name, err)
		}
	}
	scheduler.Start()
	return func() { <-scheduler.Stop().Done() }, nil
}

func runJob(ctx context.Context, job Job) {
	if err := job.Run(ctx); err != nil {
		slog.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
	}
}
