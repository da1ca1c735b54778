package notifications

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"regexp"

	"roundmark/server/internal/clock"
)

const maxGatewayResponseBytes = 1 << 20

// invalidTokenPattern matches the APNs reasons and FCM messages for a token that will never work
// again. gorush passes them on as text, without an error code.
var invalidTokenPattern = regexp.MustCompile(`(?i)BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|` +
	`Requested entity was not found|not a valid FCM registration token`)

// GatewayConfig holds the settings of a push gateway that speaks the protocol of appleboy/gorush.
// The gateway must set core.sync, or it reports neither failures nor invalid tokens.
type GatewayConfig struct {
	// URL is the push endpoint, such as http://gorush:8088/api/push. Empty disables pushes.
	URL string `env:"URL"`
	// Token is sent as a bearer token, if set.
	Token string `env:"TOKEN"`
	// IOSBundleID is the app's bundle identifier, which APNs requires as the topic.
	IOSBundleID string `env:"IOS_BUNDLE_ID"`
}

// GatewaySender is a PushSender that posts to the operator's gateway.
type GatewaySender struct {
	config GatewayConfig
	clock  clock.Clock
	client *http.Client
}

// gatewayResponse has status 200 even when the push failed.
type gatewayResponse struct {
	// Counts excludes a notification whose platform the gateway has disabled.
	Counts int `json:"counts"`
	Logs   []struct {
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

// NewGatewaySender returns a sender for config, or an error if config.URL is not an HTTP address.
func NewGatewaySender(config GatewayConfig, clock clock.Clock) (*GatewaySender, error) {
	address, err := url.Parse(config.URL)
	if err != nil || (address.Scheme != "http" && address.Scheme != "https") || address.Host == "" {
		return nil, errors.New("PUSH_GATEWAY_URL is not an http or https address")
	}
	transport := &http.Transport{Proxy: http.ProxyFromEnvironment, MaxIdleConnsPerHost: workerCount}
	return &GatewaySender{config: config, clock: clock, client: &http.Client{Transport: transport}}, nil
}

// SendPush implements PushSender.
func (s *GatewaySender) SendPush(ctx context.Context, push Push) error {
	notification := buildGatewayNotification(push, s.config.IOSBundleID, s.clock.Now())
	body, err := json.Marshal(gatewayRequest{Notifications: []gatewayNotification{notification}})
	if err != nil {
		return fmt.Errorf("encode push: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.config.URL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("create push gateway request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	if s.config.Token != "" {
		request.Header.Set("Authorization", "Bearer "+s.config.Token)
	}
	response, err := s.client.Do(request)
	if err != nil {
		return fmt.Errorf("post to push gateway: %w", err)
	}
	defer response.Body.Close()
	return checkGatewayResponse(response, push)
}

func checkGatewayResponse(response *http.Response, push Push) error {
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("push gateway returned status %d", response.StatusCode)
	}
	var result gatewayResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxGatewayResponseBytes)).Decode(&result); err != nil {
		return fmt.Errorf("decode push gateway response: %w", err)
	}
	if result.Counts == 0 {
		return fmt.Errorf("push gateway has not enabled platform %s", push.Platform)
	}
	for _, entry := range result.Logs {
		if entry.Type != "failed-push" {
			continue
		}
		if invalidTokenPattern.MatchString(entry.Error) {
			return fmt.Errorf("%w: %s", ErrInvalidToken, entry.Error)
		}
		return fmt.Errorf("push gateway reported a failure: %s", entry.Error)
	}
	return nil
}
