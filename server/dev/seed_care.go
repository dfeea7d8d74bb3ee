package main

import "context"

func (s seeder) seedCare(context.Context) error {
	return nil
}

func (s seeder) topUpCare(context.Context) error {
	return nil
}
