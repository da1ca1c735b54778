package database

// MapRows converts each row. The result is never nil, so it encodes as a JSON array.
func MapRows[Row, Result any](rows []Row, convert func(Row) Result) []Result {
	results := make([]Result, len(rows))
	for index, row := range rows {
		results[index] = convert(row)
	}
	return results
}
