package main

import (
	"math/rand/v2"
	"time"

	"avens/server/internal/openapi"
)

// The lowest pain levels at which a sample day is limited, and at which plans are missed.
const (
	limitingPain  = 5
	disablingPain = 8
)

// cyclePhase describes the sample days of one part of a cycle.
type cyclePhase struct {
	flows            []openapi.Flow
	minPain, maxPain int
	symptomPercent   int
	symptoms         []openapi.Symptom
	painLocations    []openapi.PainLocation
	notes            []string
}

var (
	earlyPeriodPhase = cyclePhase{
		flows: []openapi.Flow{"heavy", "heavy", "medium"}, minPain: 7, maxPain: 9, symptomPercent: 70,
		symptoms:      []openapi.Symptom{"cramps", "fatigue", "painful_bowel_movements", "nausea", "diarrhoea"},
		painLocations: []openapi.PainLocation{"lower_back", "legs", "rectum"},
		notes: []string{
			"Woke at 4 with cramps. The hot water bottle helped a little.",
			"Painkillers wore off after about three hours.",
			"Had to lie down at lunchtime.",
			"Sharp pain going to the toilet again.",
		},
	}
	midPeriodPhase = cyclePhase{
		flows: []openapi.Flow{"medium", "medium", "light"}, minPain: 4, maxPain: 6, symptomPercent: 65,
		symptoms:      []openapi.Symptom{"cramps", "fatigue", "painful_bowel_movements", "bloating"},
		painLocations: []openapi.PainLocation{"lower_back", "abdomen"},
	}
	latePeriodPhase = cyclePhase{
		flows: []openapi.Flow{"light"}, minPain: 2, maxPain: 4, symptomPercent: 45,
		symptoms: []openapi.Symptom{"cramps", "fatigue", "headache"},
	}
	midCyclePhase = cyclePhase{
		minPain: 2, maxPain: 5, symptomPercent: 40,
		symptoms:      []openapi.Symptom{"bloating", "pain_during_sex"},
		painLocations: []openapi.PainLocation{"left_side"},
		notes:         []string{"Pulling feeling on the left for most of the afternoon.", "Felt better after a walk."},
	}
	premenstrualPhase = cyclePhase{
		minPain: 2, maxPain: 5, symptomPercent: 35,
		symptoms:      []openapi.Symptom{"bloating", "cramps", "tender_breasts", "low_mood", "constipation", "spotting"},
		painLocations: []openapi.PainLocation{"lower_back"},
	}
	baselinePhase = cyclePhase{maxPain: 2, symptomPercent: 7, symptoms: []openapi.Symptom{"fatigue", "poor_sleep", "headache"}}
)

// generateDays logs consecutive cycles that end the day before endDate. It logs every period day
// and the last day, and about 85% of days overall.
func generateDays(random *rand.Rand, endDate time.Time, cycleLengths []int) []openapi.CycleDayChange {
	remainingDayCount := 0
	for _, cycleLength := range cycleLengths {
		remainingDayCount += cycleLength
	}
	var days []openapi.CycleDayChange
	for _, cycleLength := range cycleLengths {
		periodLength := 5 + random.IntN(2)
		for cycleDay := 1; cycleDay <= cycleLength; cycleDay++ {
			if cycleDay <= periodLength || remainingDayCount == 1 || random.IntN(100) < 81 {
				days = append(days, generateDay(random, endDate.AddDate(0, 0, -remainingDayCount), findPhase(cycleDay, periodLength)))
			}
			remainingDayCount--
		}
	}
	return days
}

func findPhase(cycleDay, periodLength int) cyclePhase {
	switch {
	case cycleDay <= 2:
		return earlyPeriodPhase
	case cycleDay <= 4:
		return midPeriodPhase
	case cycleDay <= periodLength:
		return latePeriodPhase
	case cycleDay == 14 || cycleDay == 15:
		return midCyclePhase
	case cycleDay >= 26:
		return premenstrualPhase
	default:
		return baselinePhase
	}
}

func generateDay(random *rand.Rand, date time.Time, phase cyclePhase) openapi.CycleDayChange {
	day := openapi.CycleDayChange{
		Date: buildCalendarDate(date), UpdatedAt: date.Add(19 * time.Hour),
		Symptoms: new(sampleItems(random, phase.symptoms, phase.symptomPercent)),
	}
	pain := phase.minPain + random.IntN(phase.maxPain-phase.minPain+1)
	day.Pain.Set(pain)
	if pain > baselinePhase.maxPain {
		day.PainLocations = new(append([]openapi.PainLocation{"pelvis"}, sampleItems(random, phase.painLocations, 55)...))
	}
	if pain >= disablingPain {
		day.ActivityImpact.Set(openapi.ActivityImpactMissed)
	} else if pain >= limitingPain {
		day.ActivityImpact.Set(openapi.ActivityImpactLimited)
	}
	if len(phase.flows) > 0 {
		day.Flow.Set(phase.flows[random.IntN(len(phase.flows))])
	}
	if len(phase.notes) > 0 && random.IntN(100) < 25 {
		day.Note.Set(phase.notes[random.IntN(len(phase.notes))])
	}
	return day
}

// sampleItems keeps each item with a probability of percent. The result is never nil.
func sampleItems[T any](random *rand.Rand, items []T, percent int) []T {
	sample := []T{}
	for _, item := range items {
		if random.IntN(100) < percent {
			sample = append(sample, item)
		}
	}
	return sample
}
