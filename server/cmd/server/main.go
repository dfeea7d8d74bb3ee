// Command server is the production entry point of the Avens API.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"avens/server/internal/app"
	"avens/server/internal/auth"
	"avens/server/internal/config"
	"avens/server/internal/mail"
	"avens/server/internal/postgres"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := run(logger); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func run(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.ParseEnvironment(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(settings.SMTP)
	if err != nil {
		return err
	}
	clock := clockwork.NewRealClock()
	stores, err := buildStores(settings, clock)
	if err != nil {
		return err
	}
	appleIdentity, err := buildAppleIdentity(settings.AppleSignIn, clock)
	if err != nil {
		return err
	}
	pool, err := postgres.OpenPool(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.ApplyMigrations(settings.DatabaseURL); err != nil {
		return err
	}

	application, err := app.New(app.Dependencies{
		Pool:                pool,
		Clock:               clock,
		Logger:              logger,
		Mailer:              mailer,
		Stores:              stores,
		AppleIdentity:       appleIdentity,
		GenerateCode:        auth.GenerateRandomCode,
		BcryptCost:          bcrypt.DefaultCost,
		RateLimitMultiplier: 1,
		SessionSecret:       []byte(settings.SessionSecret),
		TrustedProxies:      settings.TrustedProxies,
		TURN:                settings.TURN,
	})
	if err != nil {
		return err
	}
	return application.ListenAndServe(ctx, settings.HTTPAddress)
}
