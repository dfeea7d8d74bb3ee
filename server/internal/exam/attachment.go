package exam

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"path"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
)

const (
	maxAttachmentBytes = 10 << 20
	userQuotaBytes     = 100 << 20
	// maxFileNameBytes leaves room for an extension within a file system's limit of 255 bytes.
	maxFileNameBytes = 240
)

// extensionsByMediaType holds the accepted types. The first extension of each is its default.
var extensionsByMediaType = map[string][]string{
	"application/pdf": {".pdf"},
	"image/jpeg":      {".jpg", ".jpeg"},
	"image/png":       {".png"},
}

// SaveAttachment stores file as the exam's report, replacing any earlier one.
func (s *Service) SaveAttachment(ctx context.Context, userID, examID uuid.UUID, fileName string, file io.Reader) (openapi.Exam, error) {
	content, err := io.ReadAll(io.LimitReader(file, maxAttachmentBytes+1))
	if err != nil {
		return openapi.Exam{}, errors.Join(err, problem.New(openapi.ErrorCodeInvalidRequest, "the file is incomplete"))
	}
	if len(content) > maxAttachmentBytes {
		return openapi.Exam{}, problem.New(openapi.ErrorCodeBodyTooLarge, "the file exceeds %d bytes", maxAttachmentBytes)
	}
	mediaType := http.DetectContentType(content)
	extensions, isAccepted := extensionsByMediaType[mediaType]
	if !isAccepted {
		return openapi.Exam{}, problem.New(openapi.ErrorCodeUnsupportedFileType, "the file is %s, expected PDF, JPEG or PNG", mediaType)
	}

	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		// Lock the user row first: the quota must count concurrent uploads.
		if err := postgres.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		if err := checkQuota(ctx, tx, userID, examID, len(content)); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO exam_attachments (exam_id, file_name, media_type, content)
			SELECT id, $3, $4, $5 FROM exams WHERE user_id = $1 AND id = $2 FOR KEY SHARE
			ON CONFLICT (exam_id) DO UPDATE SET
				file_name = excluded.file_name, media_type = excluded.media_type, content = excluded.content`,
			userID, examID, sanitizeFileName(fileName, extensions), mediaType, content)
		return err
	})
	if err != nil {
		return openapi.Exam{}, fmt.Errorf("save attachment of exam %s: %w", examID, err)
	}
	return s.getExam(ctx, userID, examID)
}

// checkQuota omits the current attachment of examID, which the new one of sizeBytes replaces.
func checkQuota(ctx context.Context, tx pgx.Tx, userID, examID uuid.UUID, sizeBytes int) error {
	var storedBytes int
	err := tx.QueryRow(ctx, `
		SELECT coalesce(sum(octet_length(content)), 0) FROM exam_attachments JOIN exams ON id = exam_id
		WHERE user_id = $1 AND id <> $2`, userID, examID).Scan(&storedBytes)
	if err != nil {
		return fmt.Errorf("sum attachment sizes of user %s: %w", userID, err)
	}
	if storedBytes+sizeBytes > userQuotaBytes {
		return problem.New(openapi.ErrorCodeBodyTooLarge, "the user's attachments would exceed %d bytes", userQuotaBytes)
	}
	return nil
}

// sanitizeFileName returns one path segment that ends in one of extensions, because a device saves
// the download under this name and chooses the viewer from its extension.
func sanitizeFileName(fileName string, extensions []string) string {
	baseName := fileName[strings.LastIndexAny(fileName, `/\`)+1:]
	baseName = strings.ToValidUTF8(baseName[:min(len(baseName), maxFileNameBytes)], "")
	baseName = cmp.Or(strings.Trim(baseName, ". "), "report")
	if slices.Contains(extensions, strings.ToLower(path.Ext(baseName))) {
		return baseName
	}
	return baseName + extensions[0]
}

// DeleteAttachment removes the exam's report, if it has one.
func (s *Service) DeleteAttachment(ctx context.Context, userID, examID uuid.UUID) error {
	if _, err := s.getExam(ctx, userID, examID); err != nil {
		return err
	}
	if _, err := s.Pool.Exec(ctx, `DELETE FROM exam_attachments WHERE exam_id = $1`, examID); err != nil {
		return fmt.Errorf("delete attachment of exam %s: %w", examID, err)
	}
	return nil
}
