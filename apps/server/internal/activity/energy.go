package activity

import "github.com/mossbit/mossbit/apps/server/internal/openapi"

// Counts holds the scalar totals of one day.
type Counts struct {
	Minutes     int
	Commits     int
	TestsPassed int
	TestsFailed int
	Edits       int
	Files       int
}

// energyRate awards unitEnergy for every unitCount, up to dailyCap if it has one.
type energyRate struct {
	kind       openapi.EnergySourceKind
	unitCount  int
	unitEnergy int
	dailyCap   *int
}

var (
	minuteRate = energyRate{kind: openapi.EnergySourceKindMinutes, unitCount: 1, unitEnergy: 1}
	commitRate = energyRate{kind: openapi.EnergySourceKindCommits, unitCount: 1, unitEnergy: 20}
	testRate   = energyRate{kind: openapi.EnergySourceKindTests, unitCount: 1, unitEnergy: 10}
	editRate   = energyRate{kind: openapi.EnergySourceKindEdits, unitCount: 10, unitEnergy: 1, dailyCap: new(30)}
)

// Energy returns the energy that a day with these counts has earned.
func (c Counts) Energy() int {
	total := 0
	for _, source := range c.EnergySources() {
		total += source.Energy
	}
	return total
}

// EnergySources itemizes Energy.
func (c Counts) EnergySources() []openapi.EnergySource {
	return []openapi.EnergySource{
		minuteRate.applyTo(c.Minutes),
		commitRate.applyTo(c.Commits),
		testRate.applyTo(c.TestsPassed),
		editRate.applyTo(c.Edits),
	}
}

func (r energyRate) applyTo(count int) openapi.EnergySource {
	energy := count / r.unitCount * r.unitEnergy
	if r.dailyCap != nil {
		energy = min(energy, *r.dailyCap)
	}
	return openapi.EnergySource{
		Kind:       r.kind,
		Count:      count,
		Energy:     energy,
		UnitCount:  r.unitCount,
		UnitEnergy: r.unitEnergy,
		DailyCap:   r.dailyCap,
	}
}
