package auth

import (
	"context"
	"errors"
	"fmt"
	"runtime"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

// bcryptCores limits bcrypt to a quarter of the process's cores, so that a burst of sign-in
// requests does not delay signed-in users.
var bcryptCores = semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/4)))

func hashCode(ctx context.Context, code string, cost int) ([]byte, error) {
	if err := bcryptCores.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for bcrypt: %w", err)
	}
	defer bcryptCores.Release(1)
	return bcrypt.GenerateFromPassword([]byte(code), cost)
}

func compareCode(ctx context.Context, code string, codeHash []byte) error {
	if err := bcryptCores.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for bcrypt: %w", err)
	}
	defer bcryptCores.Release(1)
	err := bcrypt.CompareHashAndPassword(codeHash, []byte(code))
	if errors.Is(err, bcrypt.ErrMismatchedHashAndPassword) {
		return problem.New(openapi.ErrorCodeInvalidCode, "the code does not match")
	}
	return err
}
