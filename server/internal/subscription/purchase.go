package subscription

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
)

var errPurchaseInUse = problem.New(openapi.ErrorCodePurchaseInUse, "the purchase belongs to another account")

// releaseStatement expires the rows that an appended WHERE clause selects, no later than $1, and
// frees their purchases.
const releaseStatement = `
	UPDATE subscriptions SET
		status = 'expired', expires_at = least(expires_at, $1), last_verified_at = $1,
		purchase_id = NULL, receipt = NULL, next_check_at = NULL`

// verifiedPurchase is a store's response for one receipt.
type verifiedPurchase struct {
	Purchase
	openapi.ReceiptInput
	// VerifiedAt is read before the request, so that a slow response cannot overwrite a newer one.
	VerifiedAt time.Time
}

func (s *Service) savePurchase(ctx context.Context, userID uuid.UUID, verified verifiedPurchase) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := postgres.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		if err := checkBuyer(ctx, tx, userID, verified.BuyerID); err != nil {
			return err
		}
		if err := releaseFromPreviousOwners(ctx, tx, userID, verified); err != nil {
			return err
		}
		return upsertSubscription(ctx, tx, userID, verified)
	})
}

// checkBuyer refuses a purchase made for another account, unless that account is deleted.
func checkBuyer(ctx context.Context, tx pgx.Tx, userID, buyerID uuid.UUID) error {
	var hasOtherBuyer bool
	err := tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM users WHERE id = $1 AND id <> $2 AND deletion_requested_at IS NULL)`,
		buyerID, userID).Scan(&hasOtherBuyer)
	if err != nil {
		return fmt.Errorf("find buyer %s: %w", buyerID, err)
	}
	if hasOtherBuyer {
		return errPurchaseInUse
	}
	return nil
}

// releaseFromPreviousOwners frees a superseded purchase, and this purchase if userID is its buyer.
// Apple reuses the ID when one Apple account subscribes again, also for another user.
func releaseFromPreviousOwners(ctx context.Context, tx pgx.Tx, userID uuid.UUID, verified verifiedPurchase) error {
	_, err := tx.Exec(ctx, releaseStatement+`
		WHERE user_id <> $2 AND platform = $3 AND (purchase_id = $4 OR (purchase_id = $5 AND $6))`,
		verified.VerifiedAt, userID, verified.Platform, verified.ReplacedID, verified.ID, verified.BuyerID == userID)
	if err != nil {
		return fmt.Errorf("release purchase from previous owners: %w", err)
	}
	return nil
}

// upsertSubscription keeps the newer response for the same purchase. Of two different purchases
// it keeps a live one over an expired one, then the one that expires later.
func upsertSubscription(ctx context.Context, tx pgx.Tx, userID uuid.UUID, verified verifiedPurchase) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO subscriptions AS s
			(user_id, platform, purchase_id, receipt, product_id, status, expires_at, last_verified_at, next_check_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
		ON CONFLICT (user_id) DO UPDATE SET
			platform = $2, purchase_id = $3, receipt = $4, product_id = $5, status = $6, expires_at = $7,
			last_verified_at = $8, next_check_at = $9
		WHERE CASE
			WHEN s.purchase_id = $3 THEN $8 >= s.last_verified_at
			ELSE ($6 <> 'expired', $7) >= (s.status <> 'expired', s.expires_at)
		END`,
		userID, verified.Platform, verified.ID, verified.Receipt, verified.ProductID, verified.Status, verified.ExpiresAt,
		verified.VerifiedAt, calculateNextCheck(verified.Purchase, verified.VerifiedAt))
	if postgres.ViolatesConstraint(err, "subscriptions_purchase_key") {
		return errPurchaseInUse
	}
	return err
}
