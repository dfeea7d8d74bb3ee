package main

import "context"

func (s seeder) seedTracking(context.Context) error {
	return nil
}
