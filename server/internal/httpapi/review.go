package httpapi

import (
	"context"

	"github.com/google/uuid"

	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/realtime"
	"daymark/server/internal/review"
	"daymark/server/internal/timesheet"
)

func (s *Server) ListReviewItems(ctx context.Context, request gen.ListReviewItemsRequestObject) (gen.ListReviewItemsResponseObject, error) {
	page, err := s.Reviews.List(ctx, getCaller(ctx).OrgID, database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListReviewItems200JSONResponse{Items: mapSlice(page.Items, toReviewItemResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetReviewCount(ctx context.Context, _ gen.GetReviewCountRequestObject) (gen.GetReviewCountResponseObject, error) {
	itemCount, err := s.Reviews.Count(ctx, getCaller(ctx).OrgID)
	if err != nil {
		return nil, err
	}
	requestCount, err := s.MarkRequests.CountPending(ctx, getCaller(ctx).OrgID)
	if err != nil {
		return nil, err
	}
	return gen.GetReviewCount200JSONResponse{Count: itemCount + requestCount}, nil
}

func (s *Server) DecideReviewItems(ctx context.Context, request gen.DecideReviewItemsRequestObject) (gen.DecideReviewItemsResponseObject, error) {
	admin, body := getCaller(ctx), request.Body
	targets := mapSlice(body.Items, func(key gen.ReviewItemKey) review.Target {
		return review.Target{Kind: review.Kind(key.Kind), MarkID: key.MarkID}
	})
	var outcome review.Outcome
	var err error
	if body.Decision == gen.ReviewDecisionAccept {
		outcome, err = s.Reviews.Accept(ctx, admin, targets)
	} else {
		outcome, err = s.Reviews.Void(ctx, admin, targets, body.Reason)
	}
	if outcome.DecidedCount > 0 {
		s.publishMarkEvents(outcome.Events)
		s.publishReviewChange(admin.OrgID)
	}
	if err != nil {
		return nil, err
	}
	return gen.DecideReviewItems200JSONResponse{
		DecidedCount: outcome.DecidedCount,
		Skipped: mapSlice(outcome.Skipped, func(skipped review.Skipped) gen.SkippedReviewItem {
			return gen.SkippedReviewItem{MarkID: skipped.MarkID, Code: skipped.Code}
		}),
	}, nil
}

func (s *Server) publishReviewChange(orgID uuid.UUID) {
	s.Hub.Publish(realtime.Event{Name: "review:changed"}, realtime.AdminRoom(orgID))
}

func toReviewItemResponse(item review.Item) gen.ReviewItem {
	response := gen.ReviewItem{
		Kind:             gen.ReviewKind(item.Kind),
		Mark:             toMarkResponse(item.Detail),
		EnrolledPhotoRef: item.EnrolledPhotoRef,
		WorkedHours:      timesheet.ConvertToHours(item.Day.WorkedHundredths),
		Intervals:        mapSlice(item.Day.Intervals, toIntervalResponse),
	}
	if suggestion := item.Suggestion; suggestion != nil {
		response.SuggestedCorrection = &gen.CorrectionRequest{
			Action:     gen.CorrectionAction(suggestion.Action),
			EmployeeID: suggestion.EmployeeID,
			MarkID:     suggestion.MarkID,
			Type:       (*gen.MarkType)(suggestion.Type),
			At:         suggestion.At,
		}
	}
	return response
}
