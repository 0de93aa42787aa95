package application

import (
	"context"
	"errors"
	"sync"

	"github.com/robfig/cron/v3"

	"leselicht/server/internal/alert"
	"leselicht/server/internal/mysql"
)

// job is scheduled work. It also runs once at start, and never twice at a time in one process.
type job struct {
	name     string
	schedule string
	run      func(context.Context) error
}

func (a *Application) listJobs() []job {
	jobs := []job{
		{name: "purge", schedule: "@hourly", run: a.PurgeExpiredData},
		{name: "trim-covers", schedule: "@hourly", run: a.Covers.TrimCache},
	}
	if a.Sync != nil {
		jobs = append(jobs, job{name: "sync", schedule: "@every 1m", run: a.Sync.RunScheduled})
	}
	return jobs
}

// runJobs blocks until ctx ends and all running jobs have returned.
func (a *Application) runJobs(ctx context.Context) error {
	scheduler := cron.New(cron.WithLocation(a.Config.Library.Location), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for _, job := range a.listJobs() {
		_, err := scheduler.AddFunc(job.schedule, func() {
			if err := job.run(ctx); err != nil && ctx.Err() == nil {
				a.Logger.Error("job failed", "job", job.name, "error", err)
			}
		})
		if err != nil {
			return err
		}
	}
	var firstRuns sync.WaitGroup
	for _, entry := range scheduler.Entries() {
		firstRuns.Go(entry.WrappedJob.Run)
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	firstRuns.Wait()
	return nil
}

// PurgeExpiredData deletes the rows whose retention period has ended.
func (a *Application) PurgeExpiredData(ctx context.Context) error {
	return errors.Join(
		a.Auth.PurgeExpiredData(ctx),
		a.CirculationRetention.PurgeExpiredData(ctx),
		mysql.NewAlertStore(a.Database).PurgeAlertKeys(ctx, a.Now().Add(-alert.KeyRetention)),
	)
}
