package jobs

import (
	"context"
	"fmt"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/model"
)

// Schedule runs handle at the times of a cron expression in UTC, such as "*/5 * * * *", once across
// all instances. Times that pass during an outage become one run afterwards, and a failed run is
// not repeated before the next time. Call it before Start; it panics on an invalid expression.
func (r *Runner) Schedule(name, expression string, handle func(ctx context.Context) error) {
	schedule, err := cron.ParseStandard("CRON_TZ=UTC " + expression)
	if err != nil {
		panic(fmt.Sprintf("parse expression %q of schedule %q: %v", expression, name, err))
	}
	r.schedules[name] = schedule
	newScheduleKind(name).Register(r, func(ctx context.Context, _ struct{}) error { return handle(ctx) })
}

func newScheduleKind(name string) Kind[struct{}] {
	return Kind[struct{}]{Name: name, MaxAttempts: 1}
}

func (r *Runner) insertSchedules(ctx context.Context) error {
	for name, schedule := range r.schedules {
		row := model.JobSchedule{Name: name, NextRunAt: schedule.Next(r.clock.Now())}
		if err := r.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error; err != nil {
			return fmt.Errorf("insert schedule %q: %w", name, err)
		}
	}
	return nil
}

func (r *Runner) enqueueDueSchedules(ctx context.Context) error {
	db := r.db.WithContext(ctx)
	var dueNames []string
	if err := db.Model(&model.JobSchedule{}).Where("next_run_at <= ?", r.clock.Now()).Pluck("name", &dueNames).Error; err != nil {
		return fmt.Errorf("list due schedules: %w", err)
	}
	for _, name := range dueNames {
		if _, isKnown := r.schedules[name]; !isKnown {
			continue // The schedule belongs to another release.
		}
		if err := db.Transaction(func(tx *gorm.DB) error { return r.claimSchedule(tx, name) }); err != nil {
			return fmt.Errorf("claim schedule %q: %w", name, err)
		}
	}
	return nil
}

// claimSchedule advances the schedule and writes its job, unless another instance was first or
// the previous run has not finished.
func (r *Runner) claimSchedule(tx *gorm.DB, name string) error {
	now := r.clock.Now()
	claim := tx.Model(&model.JobSchedule{}).Where("name = ? AND next_run_at <= ?", name, now).
		Update("next_run_at", r.schedules[name].Next(now))
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}
	var pendingCount int64
	if err := tx.Model(&model.Job{}).Where("kind = ? AND failed_at IS NULL", name).Count(&pendingCount).Error; err != nil || pendingCount > 0 {
		return err
	}
	return newScheduleKind(name).Enqueue(tx, struct{}{})
}
