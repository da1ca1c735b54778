package datasync

import (
	"bytes"
	"errors"
	"fmt"
	"math"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/goccy/go-json/jsontext"
	"github.com/goccy/go-json/v2"

	"roundmark/server"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/clock"
)

const (
	maxItemCount = 100
	// maxClockOffsetMs is the largest offset that a time.Duration holds.
	maxClockOffsetMs = math.MaxInt64 / int64(time.Millisecond)
)

// nulRemover removes NUL, which PostgreSQL cannot store, from JSON text. It consumes each escaped
// backslash first, so that a backslash followed by the letters u0000 stays.
var nulRemover = strings.NewReplacer(`\\`, `\\`, `\u0000`, ``)

// replaceInvalidUTF8 accepts text that a length limit cut in the middle of a surrogate pair.
var replaceInvalidUTF8 = jsontext.AllowInvalidUTF8(true)

// ValidateBatch checks everything but the items, and returns the clock that stamped them.
func ValidateBatch(batch api.PushBatch, now time.Time) (clock.Device, error) {
	switch {
	case batch.DeviceTime.IsZero():
		return clock.Device{}, apperror.NewFieldError("deviceTime", "field_invalid", "deviceTime is missing")
	case math.Abs(batch.ClockOffsetMs) > float64(maxClockOffsetMs):
		return clock.Device{}, apperror.NewFieldError("clockOffsetMs", "field_invalid",
			"clockOffsetMs %g exceeds maximum %d", batch.ClockOffsetMs, maxClockOffsetMs)
	case len(batch.Items) > maxItemCount:
		return clock.Device{}, apperror.NewFieldError("items", "item_limit_exceeded",
			"item count %d exceeds maximum %d", len(batch.Items), maxItemCount)
	}
	return clock.NewDevice(now, batch.DeviceTime.Add(time.Duration(batch.ClockOffsetMs)*time.Millisecond)), nil
}

// DecodeItem removes NUL from the item's text and checks it against the PushItem schema. Like the
// schema, json/v2 matches property names exactly, so the result holds no unchecked value.
func DecodeItem(itemJSON []byte) (api.PushItem, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return api.PushItem{}, fmt.Errorf("load openapi.yaml: %w", err)
	}
	if bytes.Contains(itemJSON, []byte(`\u0000`)) {
		itemJSON = []byte(nulRemover.Replace(string(itemJSON)))
	}
	var document any
	if err := json.Unmarshal(itemJSON, &document, replaceInvalidUTF8); err != nil {
		return api.PushItem{}, newItemError(err)
	}
	if err := contract.Components.Schemas["PushItem"].Value.VisitJSON(document); err != nil {
		return api.PushItem{}, newItemError(err)
	}
	var item api.PushItem
	// The first pass has refused duplicate names. Tracking them again would double the memory.
	if err := json.Unmarshal(itemJSON, &item, replaceInvalidUTF8, jsontext.AllowDuplicateNames(true)); err != nil {
		return api.PushItem{}, newItemError(err)
	}
	return item, nil
}

func newItemError(err error) error {
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		path := strings.Join(append([]string{"item"}, schemaErr.JSONPointer()...), ".")
		return apperror.NewValidationError("item_invalid", "%s: %s", path, schemaErr.Reason)
	}
	return apperror.NewValidationError("item_invalid", "%.200s", err)
}
