package booking

import (
	"context"
	"fmt"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
)

// ListCentres returns the centres by city.
func (s *Service) ListCentres(ctx context.Context) ([]openapi.Centre, error) {
	centres, err := postgres.QueryAll[openapi.Centre](ctx, s.Pool,
		`SELECT id, name, address, city, time_zone, lat, lng FROM centres ORDER BY city, name LIMIT $1`, maxListLength)
	if err != nil {
		return nil, fmt.Errorf("list centres: %w", err)
	}
	return centres, nil
}
