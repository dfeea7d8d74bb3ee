package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
)

type sampleAccount struct {
	id          uuid.UUID
	email       string
	role        openapi.Role
	displayName string
	age         int
	country     string
}

func (s seeder) seedAccounts(ctx context.Context) error {
	accounts := []sampleAccount{
		{freeUserID, "free@avens.test", openapi.RolePatient, "Sam", 22, "GB"},
		{memberUserID, "member@avens.test", openapi.RolePatient, "Maya", 29, "FR"},
		{lapsedUserID, "lapsed@avens.test", openapi.RolePatient, "Inès", 34, "FR"},
		{midwifeUserID, "midwife@avens.test", openapi.RoleMidwife, "Claire Martin", 41, "FR"},
		{secondMidwifeUserID, "nadia@avens.test", openapi.RoleMidwife, "Nadia Benali", 37, "FR"},
	}
	for _, account := range accounts {
		if err := s.createAccount(ctx, account); err != nil {
			return err
		}
	}
	return errors.Join(s.verifyReceipt(ctx, memberUserID, "dev:active"), s.verifyReceipt(ctx, lapsedUserID, "dev:active"))
}

func (s seeder) createAccount(ctx context.Context, account sampleAccount) error {
	_, err := s.Pool.Exec(ctx, `
		INSERT INTO users (id, email, role, display_name, birth_year, country, consent_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $7)`,
		account.id, account.email, account.role, account.displayName, s.now.Year()-account.age, account.country, s.now.AddDate(0, -8, 0))
	if err != nil {
		return fmt.Errorf("create %s: %w", account.email, err)
	}
	return nil
}

// expireLapsedSubscription runs after the steps that need her to be entitled.
func (s seeder) expireLapsedSubscription(ctx context.Context) error {
	return s.verifyReceipt(ctx, lapsedUserID, "dev:expired")
}

func (s seeder) verifyReceipt(ctx context.Context, userID uuid.UUID, receipt string) error {
	_, err := s.Subscription.VerifyReceipt(ctx, userID, openapi.ReceiptInput{Platform: openapi.StorePlatformIos, Receipt: receipt})
	return err
}
