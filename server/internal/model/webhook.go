package model

import (
	"time"

	"github.com/google/uuid"
)

// WebhookEvent names a kind of change that a webhook can receive.
type WebhookEvent string

// The events. Triggers in the webhooks migration record all but the last three.
const (
	EventMarkCreated          WebhookEvent = "mark.created"
	EventMarkUpdated          WebhookEvent = "mark.updated"
	EventMarkVoided           WebhookEvent = "mark.voided"
	EventEmployeeCreated      WebhookEvent = "employee.created"
	EventEmployeeUpdated      WebhookEvent = "employee.updated"
	EventStationStatusChanged WebhookEvent = "station.status_changed"
	EventStationOffline       WebhookEvent = "station.offline"
	EventStationOnline        WebhookEvent = "station.online"
	EventTest                 WebhookEvent = "webhook.test"
)

// Webhook is a URL that receives the chosen events of one organisation.
type Webhook struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	URL        string
	Events     []WebhookEvent `gorm:"serializer:json"`
	IsEnabled  bool
	SecretSalt string
	CreatedAt  time.Time
	// IsFailing reports that the latest attempt failed. Only the webhook service's reads set it.
	IsFailing bool `gorm:"->"`
}

// DeliveryStatus tells whether a delivery will be attempted again.
type DeliveryStatus string

// The statuses of a delivery.
const (
	DeliveryPending   DeliveryStatus = "pending"
	DeliveryDelivered DeliveryStatus = "delivered"
	DeliveryFailed    DeliveryStatus = "failed"
)

// DeliveryFailure is the cause of a failed attempt.
type DeliveryFailure string

// The causes of a failed attempt.
const (
	FailureErrorStatus        DeliveryFailure = "error_status"
	FailureRedirect           DeliveryFailure = "redirect"
	FailureTimeout            DeliveryFailure = "timeout"
	FailureAddressNotAllowed  DeliveryFailure = "address_not_allowed"
	FailureHostNotFound       DeliveryFailure = "host_not_found"
	FailureCertificateInvalid DeliveryFailure = "certificate_invalid"
	FailureConnectionFailed   DeliveryFailure = "connection_failed"
)

// WebhookDelivery is one event for one webhook, with the outcome of its latest attempt.
type WebhookDelivery struct {
	ID             uuid.UUID
	Sequence       int64 `gorm:"->"`
	OrgID          uuid.UUID
	WebhookID      uuid.UUID
	Event          WebhookEvent
	ResourceID     uuid.UUID
	Status         DeliveryStatus
	AttemptCount   int
	NextAttemptAt  time.Time
	LastAttemptAt  *time.Time
	ResponseStatus *int
	Failure        *DeliveryFailure
	CreatedAt      time.Time
}
