package realtime

import (
	"context"
	"errors"
	"slices"
	"time"

	"daymark/server/internal/apperror"
)

const (
	credentialTimeout = 10 * time.Second
	// accessCheckInterval bounds how long a socket outlives its token or a lost Disconnect.
	accessCheckInterval = 5 * time.Minute
)

var tokenExpiredMessage = []byte(`{"event":"token:expired"}`)

func (s *socket) readToken() (string, error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(credentialTimeout)); err != nil {
		return "", err
	}
	var credential clientMessage
	err := s.connection.ReadJSON(&credential)
	return credential.Token, err
}

// authorize returns the rooms that the socket's token grants now.
func (s *socket) authorize() ([]Room, error) {
	ctx, cancel := context.WithTimeout(context.Background(), credentialTimeout)
	defer cancel()
	caller, err := s.authenticate(ctx, s.token)
	if err != nil {
		return nil, err
	}
	if rooms := listRooms(caller); rooms != nil {
		return rooms, nil
	}
	return nil, apperror.ErrForbidden
}

func (s *socket) checkAccess() error {
	rooms, err := s.authorize()
	if err == nil && !slices.Equal(rooms, s.rooms) {
		return errors.New("the caller's rooms have changed")
	}
	return err
}

// checkOrRenewAccess asks for a new token when the current one has expired. It runs on the socket's
// writer, so events stay queued meanwhile, and the client misses none and has nothing to refetch.
func (s *socket) checkOrRenewAccess() error {
	err := s.checkAccess()
	if errors.Is(err, apperror.ErrUnauthenticated) && s.renewToken() {
		return s.checkAccess()
	}
	return err
}

// renewToken reports whether a new token came.
func (s *socket) renewToken() (isRenewed bool) {
	if s.writeMessage(tokenExpiredMessage) != nil {
		return false
	}
	select {
	case s.token, isRenewed = <-s.renewedTokens:
	case <-time.After(credentialTimeout):
	}
	return isRenewed
}

func selectCloseCode(err error) int {
	var appError *apperror.Error
	switch {
	case errors.As(err, &appError) && appError.Kind == apperror.Unauthenticated:
		return CloseUnauthenticated
	case errors.As(err, &appError) && appError.Kind == apperror.Forbidden:
		return CloseForbidden
	default:
		return CloseReconnect
	}
}
