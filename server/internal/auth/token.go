package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

const accessTokenLifetime = 15 * time.Minute

// signAccessToken returns a JWT whose subject is the session.
func (s *Service) signAccessToken(sessionID uuid.UUID) (string, error) {
	now := s.clock.Now()
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   sessionID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(accessTokenLifetime)),
	}).SignedString(s.tokenSecret)
}

func (s *Service) parseAccessToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.tokenSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.Subject)
}

// deriveRefreshToken returns "<session id>.<secret>:<signature>". The secret is derived from the
// predecessor, so a repeated or delayed refresh yields the same successor instead of replacing
// the one that the client holds. The signature tells an outdated token from a fabricated one.
func (s *Service) deriveRefreshToken(sessionID uuid.UUID, predecessor string) string {
	content := sessionID.String() + "." + s.computeMAC("successor", predecessor)
	return content + ":" + s.computeMAC("signature", content)
}

func (s *Service) parseRefreshToken(token string) (sessionID uuid.UUID, isAuthentic bool) {
	content, signature, _ := strings.Cut(token, ":")
	idText, _, _ := strings.Cut(content, ".")
	sessionID, err := uuid.Parse(idText)
	return sessionID, err == nil && hmac.Equal([]byte(signature), []byte(s.computeMAC("signature", content)))
}

func (s *Service) computeMAC(purpose, message string) string {
	mac := hmac.New(sha256.New, s.tokenSecret)
	mac.Write([]byte("refresh token " + purpose + "\n" + message))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}
