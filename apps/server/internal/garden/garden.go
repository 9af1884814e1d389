// Package garden stores each user's garden and runs package simulation on it.
package garden

import (
	"errors"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"github.com/mossbit/mossbit/apps/server/internal/garden/simulation"
	"github.com/mossbit/mossbit/apps/server/internal/item"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

// garden is a row of gardens, with the rows of its plots.
type garden struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	simulation.Counters
	LastTickAt time.Time
	Summary    summary           `gorm:"embedded;embeddedPrefix:summary_"`
	Plots      []simulation.Plot `gorm:"-"`
}

// summary accumulates what has happened since the app last asked for a tick.
type summary struct {
	StartedAt          time.Time
	PreviousPlantCount int
	EnergyEarned       int
	Report             simulation.Report `gorm:"serializer:json"`
}

// plot is a row of plots.
type plot struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	PlotID int       `gorm:"primaryKey;autoIncrement:false"`
	simulation.Plot
}

// Create gives a new user an empty garden and the starting items.
func Create(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	state := simulation.NewState(uint64(rand.Uint32()))
	created := garden{UserID: userID, Counters: state.Counters, LastTickAt: now, Summary: summary{StartedAt: now}}
	if err := tx.Create(&created).Error; err != nil {
		return fmt.Errorf("create garden: %w", err)
	}
	if err := created.storeChangedPlots(tx, state.Plots); err != nil {
		return err
	}
	return item.GrantStartItems(tx, userID, now)
}

// AddEnergy adds to the balance in one statement. The caller holds the user's lock.
func AddEnergy(tx *gorm.DB, userID uuid.UUID, amount int) error {
	err := tx.Exec(`UPDATE gardens SET energy = energy + ?, summary_energy_earned = summary_energy_earned + ?
		WHERE user_id = ?`, amount, amount, userID).Error
	if err != nil {
		return fmt.Errorf("add energy: %w", err)
	}
	return nil
}

// GetHarvestCount returns the user's lifetime number of harvests.
func GetHarvestCount(db *gorm.DB, userID uuid.UUID) (int, error) {
	found, err := readGardenRow(db.Select("harvest_count"), userID)
	return found.HarvestCount, err
}

// readGardenRow returns a garden without its plots, or user.ErrNotFound if the account is deleted.
func readGardenRow(query *gorm.DB, userID uuid.UUID) (garden, error) {
	var found garden
	err := query.Where("user_id = ?", userID).Take(&found).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return garden{}, user.ErrNotFound
	}
	if err != nil {
		return garden{}, fmt.Errorf("read garden: %w", err)
	}
	return found, nil
}

func loadGarden(db *gorm.DB, userID uuid.UUID) (*garden, error) {
	found, err := readGardenRow(db, userID)
	if err != nil {
		return nil, err
	}
	if err := db.Model(&plot{}).Where("user_id = ?", userID).Order("plot_id").Find(&found.Plots).Error; err != nil {
		return nil, fmt.Errorf("read plots: %w", err)
	}
	return &found, nil
}

func (g *garden) toState() simulation.State {
	return simulation.State{Counters: g.Counters, Plots: g.Plots}
}

// storeState assigns state to g and writes the changed rows, in at most two statements.
func (g *garden) storeState(tx *gorm.DB, state simulation.State) error {
	if err := g.storeChangedPlots(tx, state.Plots); err != nil {
		return err
	}
	g.Counters, g.Plots = state.Counters, state.Plots
	if err := tx.Select("*").Omit("user_id").Updates(g).Error; err != nil {
		return fmt.Errorf("update garden: %w", err)
	}
	return nil
}

func (g *garden) storeChangedPlots(tx *gorm.DB, plots []simulation.Plot) error {
	var changed []plot
	for plotID, content := range plots {
		if plotID >= len(g.Plots) || content != g.Plots[plotID] {
			changed = append(changed, plot{UserID: g.UserID, PlotID: plotID, Plot: content})
		}
	}
	if len(changed) == 0 {
		return nil
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&changed).Error; err != nil {
		return fmt.Errorf("store plots: %w", err)
	}
	return nil
}
