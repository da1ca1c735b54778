package config_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/config"
)

var requiredSettings = map[string]string{
	"DATABASE_URL":  "postgres:///roundmark",
	"SERVER_SECRET": strings.Repeat("s", 32),
	"SMTP_HOST":     "smtp.example.com",
	"SMTP_FROM":     "no-reply@example.com",
}

func setRequiredSettings(t *testing.T) {
	t.Helper()
	for name, value := range requiredSettings {
		t.Setenv(name, value)
	}
}

func TestLoadServerEncryptsMailAndTrustsNoProxyByDefault(t *testing.T) {
	setRequiredSettings(t)
	t.Setenv("SMTP_ENCRYPTION", "")
	t.Setenv("TRUSTED_PROXIES", "")

	settings, err := config.LoadServer()

	require.NoError(t, err)
	require.Equal(t, "starttls", settings.SMTP.Encryption)
	require.Empty(t, settings.TrustedProxies)
}

func TestLoadServerNamesMissingSetting(t *testing.T) {
	for name := range requiredSettings {
		t.Run(name, func(t *testing.T) {
			setRequiredSettings(t)
			t.Setenv(name, "")

			_, err := config.LoadServer()

			require.ErrorContains(t, err, name)
		})
	}
}

func TestLoadServerRefusesShortSecretWithoutPrintingIt(t *testing.T) {
	setRequiredSettings(t)
	t.Setenv("SERVER_SECRET", strings.Repeat("s", 31))

	_, err := config.LoadServer()

	require.EqualError(t, err, "SERVER_SECRET has 31 characters; the minimum is 32")
}

func TestLoadServerReadsTrustedProxiesAsRangesOrAddresses(t *testing.T) {
	setRequiredSettings(t)
	t.Setenv("TRUSTED_PROXIES", "10.0.0.0/8, 192.0.2.1,::1,")

	settings, err := config.LoadServer()

	require.NoError(t, err)
	require.Equal(t, "[10.0.0.0/8 192.0.2.1/32 ::1/128]", fmt.Sprint(settings.TrustedProxies))
}

func TestLoadServerNamesInvalidTrustedProxy(t *testing.T) {
	setRequiredSettings(t)
	t.Setenv("TRUSTED_PROXIES", "10.0.0.0/8,proxy.example.com")

	_, err := config.LoadServer()

	require.ErrorContains(t, err, `"proxy.example.com" is not an IP address or a CIDR range`)
}

func TestLoadDatabaseNeedsOnlyDatabaseURL(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres:///roundmark")
	t.Setenv("SERVER_SECRET", "")

	settings, err := config.LoadDatabase()

	require.NoError(t, err)
	require.Equal(t, "postgres:///roundmark", settings.DatabaseURL)
}
