package httpapi

import (
	"context"

	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/webhook"
)

func (s *Server) ListWebhooks(ctx context.Context, request gen.ListWebhooksRequestObject) (gen.ListWebhooksResponseObject, error) {
	page, err := s.Webhooks.List(ctx, getCaller(ctx).OrgID, database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListWebhooks200JSONResponse{Items: mapSlice(page.Items, toWebhookResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateWebhook(ctx context.Context, request gen.CreateWebhookRequestObject) (gen.CreateWebhookResponseObject, error) {
	created, secret, err := s.Webhooks.Create(ctx, getCaller(ctx).OrgID, request.Body.URL, fromWebhookEvents(request.Body.Events))
	if err != nil {
		return nil, err
	}
	return gen.CreateWebhook201JSONResponse{Webhook: toWebhookResponse(created), Secret: secret}, nil
}

func (s *Server) UpdateWebhook(ctx context.Context, request gen.UpdateWebhookRequestObject) (gen.UpdateWebhookResponseObject, error) {
	changes := webhook.Changes{URL: request.Body.URL, IsEnabled: request.Body.IsEnabled}
	if request.Body.Events != nil {
		changes.Events = fromWebhookEvents(*request.Body.Events)
	}
	updated, err := s.Webhooks.Update(ctx, getCaller(ctx).OrgID, request.ID, changes)
	if err != nil {
		return nil, err
	}
	return gen.UpdateWebhook200JSONResponse(toWebhookResponse(updated)), nil
}

func (s *Server) DeleteWebhook(ctx context.Context, request gen.DeleteWebhookRequestObject) (gen.DeleteWebhookResponseObject, error) {
	if err := s.Webhooks.Delete(ctx, getCaller(ctx).OrgID, request.ID); err != nil {
		return nil, err
	}
	return gen.DeleteWebhook204Response{}, nil
}

func (s *Server) ReplaceWebhookSecret(ctx context.Context, request gen.ReplaceWebhookSecretRequestObject) (gen.ReplaceWebhookSecretResponseObject, error) {
	updated, secret, err := s.Webhooks.ReplaceSecret(ctx, getCaller(ctx).OrgID, request.ID)
	if err != nil {
		return nil, err
	}
	return gen.ReplaceWebhookSecret200JSONResponse{Webhook: toWebhookResponse(updated), Secret: secret}, nil
}

func (s *Server) SendWebhookTest(ctx context.Context, request gen.SendWebhookTestRequestObject) (gen.SendWebhookTestResponseObject, error) {
	delivery, err := s.Webhooks.SendTest(ctx, getCaller(ctx).OrgID, request.ID)
	if err != nil {
		return nil, err
	}
	return gen.SendWebhookTest200JSONResponse(toDeliveryResponse(delivery)), nil
}

func (s *Server) ListWebhookDeliveries(ctx context.Context, request gen.ListWebhookDeliveriesRequestObject) (gen.ListWebhookDeliveriesResponseObject, error) {
	page, err := s.Webhooks.ListDeliveries(ctx, getCaller(ctx).OrgID, request.ID, database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListWebhookDeliveries200JSONResponse{Items: mapSlice(page.Items, toDeliveryResponse), NextCursor: page.NextCursor}, nil
}

func fromWebhookEvents(events []gen.WebhookEvent) []model.WebhookEvent {
	return mapSlice(events, func(event gen.WebhookEvent) model.WebhookEvent { return model.WebhookEvent(event) })
}

func toWebhookResponse(source model.Webhook) gen.Webhook {
	return gen.Webhook{
		ID:        source.ID,
		URL:       source.URL,
		Events:    mapSlice(source.Events, func(event model.WebhookEvent) gen.WebhookEvent { return gen.WebhookEvent(event) }),
		IsEnabled: source.IsEnabled,
		IsFailing: source.IsFailing,
		CreatedAt: source.CreatedAt,
	}
}

func toDeliveryResponse(delivery model.WebhookDelivery) gen.WebhookDelivery {
	response := gen.WebhookDelivery{
		ID:             delivery.ID,
		Event:          string(delivery.Event),
		Status:         gen.WebhookDeliveryStatus(delivery.Status),
		AttemptCount:   delivery.AttemptCount,
		CreatedAt:      delivery.CreatedAt,
		LastAttemptAt:  delivery.LastAttemptAt,
		ResponseStatus: delivery.ResponseStatus,
		Failure:        (*gen.WebhookFailure)(delivery.Failure),
	}
	if delivery.Status == model.DeliveryPending && delivery.AttemptCount > 0 {
		response.NextAttemptAt = &delivery.NextAttemptAt
	}
	return response
}
