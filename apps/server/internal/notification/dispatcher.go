package notification

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/push"
)

const (
	sweepInterval      = time.Second
	sendTimeout        = 10 * time.Second
	databaseTimeout    = 5 * time.Second
	maxConcurrentSends = 500
)

// Dispatcher pushes alerts as they become due. Every replica runs one.
type Dispatcher struct {
	db      *gorm.DB
	clock   clock.Clock
	sender  push.Sender
	logger  *slog.Logger
	wakeups chan struct{}
}

func NewDispatcher(db *gorm.DB, clock clock.Clock, sender push.Sender, logger *slog.Logger) *Dispatcher {
	return &Dispatcher{db: db, clock: clock, sender: sender, logger: logger, wakeups: make(chan struct{}, 1)}
}

// Wake makes Run look for due alerts now instead of at its next sweep. It does not block.
func (d *Dispatcher) Wake() {
	select {
	case d.wakeups <- struct{}{}:
	default:
	}
}

// Run sends due alerts until ctx ends.
func (d *Dispatcher) Run(ctx context.Context) {
	var sends errgroup.Group
	sends.SetLimit(maxConcurrentSends)
	sweeps := time.Tick(sweepInterval)
	for {
		select {
		case <-ctx.Done():
			_ = sends.Wait()
			return
		case <-sweeps:
		case <-d.wakeups:
		}
		alerts, err := d.claimDueAlerts(ctx)
		if err != nil && ctx.Err() == nil {
			d.logger.ErrorContext(ctx, "alert sweep failed", "error", err)
		}
		for _, alert := range alerts {
			sends.Go(func() error {
				d.sendAlert(ctx, alert)
				return nil
			})
		}
	}
}

func (d *Dispatcher) claimDueAlerts(ctx context.Context) ([]dueAlert, error) {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	now := d.clock.Now()
	var claimed []dueAlert
	err := database.RunBatchedTransaction(ctx, d.db, func(tx *gorm.DB) error {
		alerts, err := lockDueAlerts(tx, now)
		if err != nil {
			return err
		}
		for _, alert := range alerts {
			isClaimed, err := claimAlert(tx, alert, now)
			if err != nil {
				return fmt.Errorf("claim alert %s: %w", alert.ID, err)
			}
			if isClaimed {
				claimed = append(claimed, alert)
			}
		}
		if len(alerts) == claimBatchSize {
			d.Wake()
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return claimed, nil
}

func (d *Dispatcher) sendAlert(ctx context.Context, alert dueAlert) {
	sendCtx, cancelSend := context.WithTimeout(ctx, sendTimeout)
	defer cancelSend()
	results := d.sender.Send(sendCtx, buildRecipient(alert), buildMessage(alert))
	if err := errors.Join(results...); err != nil {
		d.logger.WarnContext(ctx, "push failed", "alertId", alert.ID, "error", err)
	}

	// A shutdown must not keep a delivery from being recorded, or another replica would repeat it.
	storeCtx, cancelStore := context.WithTimeout(context.WithoutCancel(ctx), databaseTimeout)
	defer cancelStore()
	if err := storeResults(d.db.WithContext(storeCtx), alert, results); err != nil {
		d.logger.ErrorContext(ctx, "push results not stored", "alertId", alert.ID, "error", err)
	}
}

// storeResults finishes the alert, or leaves its retry for the tokens that failed temporarily.
func storeResults(db *gorm.DB, alert dueAlert, results []error) error {
	var deletionErr error
	for i, token := range alert.Tokens {
		if !push.IsTemporary(results[i]) {
			alert.CompletedTokenIDs = append(alert.CompletedTokenIDs, token.ID)
		}
		if unregistered, ok := errors.AsType[*push.UnregisteredError](results[i]); ok {
			deletionErr = errors.Join(deletionErr, deleteUnregisteredToken(db, token, unregistered.Since))
		}
	}
	if slices.ContainsFunc(results, push.IsTemporary) {
		return errors.Join(deletionErr, updateAlert(db, alert.Alert, "completed_token_ids"))
	}
	return errors.Join(deletionErr, finishAlert(db, alert.Alert))
}
