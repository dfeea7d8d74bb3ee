package record

import (
	"context"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
)

type trackingHistory struct {
	cycleDays     []openapi.CycleDay
	treatments    []openapi.Treatment
	treatmentLogs []openapi.TreatmentLog
}

func (s *Service) loadTrackingHistory(ctx context.Context, userID uuid.UUID) (trackingHistory, error) {
	days, err := s.Tracking.ListCycleDays(ctx, userID, 0)
	if err != nil {
		return trackingHistory{}, err
	}
	// Read doses before treatments: a concurrent write then cannot add a dose without its treatment.
	logs, err := s.Tracking.ListTreatmentLogs(ctx, userID, 0)
	if err != nil {
		return trackingHistory{}, err
	}
	treatments, err := s.Tracking.ListTreatments(ctx, userID, 0)
	return trackingHistory{cycleDays: days.CycleDays, treatments: treatments.Treatments, treatmentLogs: logs.TreatmentLogs}, err
}
