package httpapi

import (
	"context"

	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
)

func (s *Server) ListAPIKeys(ctx context.Context, request gen.ListAPIKeysRequestObject) (gen.ListAPIKeysResponseObject, error) {
	page, err := s.APIKeys.List(ctx, getCaller(ctx).OrgID, database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListAPIKeys200JSONResponse{Items: mapSlice(page.Items, toAPIKeyResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateAPIKey(ctx context.Context, request gen.CreateAPIKeyRequestObject) (gen.CreateAPIKeyResponseObject, error) {
	key, token, err := s.APIKeys.Create(ctx, getCaller(ctx).OrgID, request.Body.Label)
	if err != nil {
		return nil, err
	}
	return gen.CreateAPIKey201JSONResponse{ID: key.ID, Prefix: key.Prefix, Label: key.Label, Key: token}, nil
}

func (s *Server) RevokeAPIKey(ctx context.Context, request gen.RevokeAPIKeyRequestObject) (gen.RevokeAPIKeyResponseObject, error) {
	if err := s.APIKeys.Revoke(ctx, getCaller(ctx).OrgID, request.ID); err != nil {
		return nil, err
	}
	return gen.RevokeAPIKey204Response{}, nil
}

func toAPIKeyResponse(key model.APIKey) gen.APIKey {
	return gen.APIKey{
		ID:         key.ID,
		Prefix:     key.Prefix,
		Label:      key.Label,
		CreatedAt:  key.CreatedAt,
		LastUsedAt: key.LastUsedAt,
		RevokedAt:  key.RevokedAt,
	}
}
