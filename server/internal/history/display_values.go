package history

import (
	"fmt"
	"strconv"
	"strings"

	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/internal/api"
)

const (
	dateLayout     = "2 Jan 2006"
	dateTimeLayout = dateLayout + ", 15:04"
)

// cancelCauseLabels explains the cancellations for which nobody types a reason.
var cancelCauseLabels = map[api.CancelCause]string{
	api.CancelCauseReissued:          "Reissued on a newer version of the checklist",
	api.CancelCauseScheduleChanged:   "No longer part of the schedule",
	api.CancelCauseOriginalCompleted: "The assignment that it replaced was completed",
}

// formatEnum turns a value such as in_progress into "In progress".
func formatEnum[Value ~string](value Value) string {
	if value == "" {
		return ""
	}
	words := strings.ReplaceAll(string(value), "_", " ")
	return strings.ToUpper(words[:1]) + words[1:]
}

func formatTenths(tenths *int) string {
	if tenths == nil {
		return ""
	}
	return fmt.Sprintf("%d.%d", *tenths/10, *tenths%10)
}

func formatCount(count *int) string {
	if count == nil {
		return ""
	}
	return strconv.Itoa(*count)
}

func formatDate(date *types.Date) string {
	if date == nil {
		return ""
	}
	return date.Format(dateLayout)
}

func formatSourceAnswer(answerChanged bool) string {
	if answerChanged {
		return "No longer failing"
	}
	return "Failing"
}
