package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/config"
)

func loadWith(variables ...string) (config.Config, error) {
	secret := strings.Repeat("s", 32)
	return config.Load(append([]string{"DATABASE_URL=postgres:///daymark", "TOKEN_SECRET=" + secret, "PIN_SECRET=" + secret}, variables...))
}

func TestLoad_NamesMissingVariables(t *testing.T) {
	_, err := config.Load([]string{"LOG_LEVEL=info"})

	for _, name := range []string{"DATABASE_URL", "TOKEN_SECRET", "PIN_SECRET"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoad_RejectsShortSecret(t *testing.T) {
	_, err := loadWith("PIN_SECRET=short")

	assert.EqualError(t, err, "invalid PIN_SECRET length: expected at least 32 characters, got 5")
}

func TestLoad_TrustsNoProxyByDefault(t *testing.T) {
	settings, err := loadWith()

	require.NoError(t, err)
	assert.Empty(t, settings.TrustedProxies)
}

func TestLoad_ParsesTrustedProxies(t *testing.T) {
	settings, err := loadWith("TRUSTED_PROXIES=192.0.2.0/24, 2001:db8::/32")

	require.NoError(t, err)
	require.Len(t, settings.TrustedProxies, 2)
	assert.Equal(t, "2001:db8::/32", settings.TrustedProxies[1].String())
}
