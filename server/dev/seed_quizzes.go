package main

import "context"

func (s seeder) seedQuizzes(context.Context) error {
	return nil
}
