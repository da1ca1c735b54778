package roster

import (
	"roundmark/server/internal/api"
	"roundmark/server/internal/imports/document"
)

const (
	maxListedChangeCount = 200
	maxListedErrorCount  = 1_000
)

func recordChange(result *api.ImportResult, row document.Row, change api.ImportChange) {
	if len(change.Fields) == 0 {
		result.UnchangedCount++
		return
	}
	actionCount := &result.UpdateCount
	if change.Action == api.ImportChangeActionCreate {
		actionCount = &result.CreateCount
	}
	if *actionCount++; *actionCount <= maxListedChangeCount {
		change.RowNumber = row.Number
		result.Changes = append(result.Changes, change)
	}
}

func recordError(result *api.ImportResult, row document.Row, rowError api.ImportRowError) {
	if result.ErrorCount++; result.ErrorCount <= maxListedErrorCount {
		rowError.RowNumber = row.Number
		result.Errors = append(result.Errors, rowError)
	}
}

func addFieldChange(change *api.ImportChange, column api.ColumnMeaning, from, to string) {
	if from != to {
		change.Fields = append(change.Fields, api.ImportFieldChange{Column: column, From: from, To: to})
	}
}

func newRowError(code api.ImportRowErrorCode, column api.ColumnMeaning, value string) *api.ImportRowError {
	return &api.ImportRowError{Code: code, Column: column, Value: document.GetExcerpt(value)}
}

// checkText refuses a value that is empty or longer than maxLength.
func checkText(column api.ColumnMeaning, value string, maxLength int) *api.ImportRowError {
	if value == "" {
		return newRowError(api.ImportRowErrorCodeValueMissing, column, value)
	}
	if document.TruncateText(value, maxLength) != value {
		rowError := newRowError(api.ImportRowErrorCodeValueTooLong, column, value)
		rowError.MaxLength = &maxLength
		return rowError
	}
	return nil
}

// keyRegistry holds the number of the first row with each code or email.
type keyRegistry map[string]int

// registerKey refuses a key that an earlier row has. value is the key as the user wrote it.
func (r keyRegistry) registerKey(
	key string, rowNumber int, column api.ColumnMeaning, value string,
) *api.ImportRowError {
	if firstRowNumber, isDuplicate := r[key]; isDuplicate {
		rowError := newRowError(api.ImportRowErrorCodeDuplicate, column, value)
		rowError.FirstRowNumber = &firstRowNumber
		return rowError
	}
	r[key] = rowNumber
	return nil
}
