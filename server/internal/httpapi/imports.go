package httpapi

import (
	"context"

	"github.com/google/uuid"

	"daymark/server/internal/csvimport"
	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
)

// PreviewImport implements POST /employees/import/preview.
func (s *Server) PreviewImport(ctx context.Context, request gen.PreviewImportRequestObject) (gen.PreviewImportResponseObject, error) {
	body, err := bindMultipart[gen.PreviewImportMultipartRequestBody](request.Body)
	if err != nil {
		return nil, err
	}
	content, err := body.File.Bytes()
	if err != nil {
		return nil, err
	}
	rows, err := s.Imports.Preview(ctx, getCaller(ctx).OrgID, content)
	if err != nil {
		return nil, err
	}
	return gen.PreviewImport200JSONResponse(toImportResultResponse(rows, nil)), nil
}

// CommitImport implements POST /employees/import/commit.
func (s *Server) CommitImport(ctx context.Context, request gen.CommitImportRequestObject) (gen.CommitImportResponseObject, error) {
	body, err := bindMultipart[gen.CommitImportMultipartRequestBody](request.Body)
	if err != nil {
		return nil, err
	}
	content, err := body.File.Bytes()
	if err != nil {
		return nil, err
	}
	if body.BatchID == nil {
		body.BatchID = new(uuid.New())
	}
	rows, err := s.Imports.Commit(ctx, getCaller(ctx).OrgID, *body.BatchID, content)
	if err != nil {
		return nil, err
	}
	return gen.CommitImport200JSONResponse(toImportResultResponse(rows, body.BatchID)), nil
}

// ListImportBatches implements GET /import-batches.
func (s *Server) ListImportBatches(ctx context.Context, request gen.ListImportBatchesRequestObject) (gen.ListImportBatchesResponseObject, error) {
	page, err := s.Imports.ListBatches(ctx, getCaller(ctx).OrgID, database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListImportBatches200JSONResponse{Items: mapSlice(page.Items, toImportBatchResponse), NextCursor: page.NextCursor}, nil
}

// ReissueImportPins implements POST /import-batches/{id}/reissue-pins.
func (s *Server) ReissueImportPins(ctx context.Context, request gen.ReissueImportPinsRequestObject) (gen.ReissueImportPinsResponseObject, error) {
	rows, err := s.Imports.ReissuePINs(ctx, getCaller(ctx).OrgID, request.ID)
	if err != nil {
		return nil, err
	}
	return gen.ReissueImportPins200JSONResponse{Rows: mapSlice(rows, toImportRowResponse)}, nil
}

func toImportResultResponse(rows []csvimport.CheckedRow, batchID *uuid.UUID) gen.ImportResult {
	result := gen.ImportResult{BatchID: batchID, Rows: mapSlice(rows, toImportRowResponse)}
	for _, row := range rows {
		if row.Error == nil {
			result.Accepted++
		} else {
			result.Rejected++
		}
	}
	return result
}

func toImportRowResponse(row csvimport.CheckedRow) gen.ImportRow {
	response := gen.ImportRow{Row: row.Number, Code: row.Code, Name: row.Name, Email: row.Email, Site: row.Site}
	if row.TemporaryPIN != "" {
		response.TemporaryPin = &row.TemporaryPIN
	}
	if row.Error != nil {
		response.Error = &row.Error.Message
		response.ErrorCode = new(gen.ImportErrorCode(row.Error.Code))
		if row.Error.Code == csvimport.DuplicateCode {
			response.DuplicateOfRow = &row.Error.DuplicateOfRow
		}
	}
	return response
}

func toImportBatchResponse(batch model.ImportBatch) gen.ImportBatch {
	return gen.ImportBatch{
		ID:        batch.ID,
		Rows:      batch.Rows,
		Accepted:  batch.Accepted,
		Rejected:  batch.Rejected,
		CreatedAt: batch.CreatedAt,
		Errors: mapSlice(batch.Errors, func(rowError model.ImportBatchError) gen.ImportBatchError {
			return gen.ImportBatchError{Row: rowError.Row, Message: rowError.Message}
		}),
	}
}
