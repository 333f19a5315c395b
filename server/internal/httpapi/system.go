package httpapi

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/labstack/echo/v4"

	"daymark/server/api"
	"daymark/server/internal/apperror"
	"daymark/server/internal/httpapi/gen"
)

const readinessTimeout = 2 * time.Second

func (s *Server) GetHealth(context.Context, gen.GetHealthRequestObject) (gen.GetHealthResponseObject, error) {
	return gen.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (s *Server) GetReadiness(ctx context.Context, _ gen.GetReadinessRequestObject) (gen.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, fmt.Errorf("query database: %w: %w", err, apperror.ErrUnavailable)
	}
	return gen.GetReadiness200JSONResponse{Status: "ok"}, nil
}

func (s *Server) GetOpenAPIDocument(context.Context, gen.GetOpenAPIDocumentRequestObject) (gen.GetOpenAPIDocumentResponseObject, error) {
	return gen.GetOpenAPIDocument200ApplicationYamlResponse{Body: bytes.NewReader(api.Document), ContentLength: int64(len(api.Document))}, nil
}

func (s *Server) openSocket(c echo.Context) error {
	s.Hub.ServeSocket(c.Response(), c.Request(), s.authenticateToken)
	return nil
}
