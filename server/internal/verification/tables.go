package verification

import (
	"archive/zip"
	"bufio"
	"bytes"
	"errors"
	"io"

	"roundmark/server/internal/evidence"
)

// tableReaders holds an archive's CSV files by name, each positioned at its next unchecked row.
// An inspector reads these files, so they must say exactly what the verified records say.
type tableReaders map[string]*bufio.Reader

func openTables(archive *zip.Reader) (tableReaders, error) {
	headersByFileName := map[string][]byte{
		evidence.RunsTable.FileName:    evidence.RunsTable.EncodeHeader(),
		evidence.AnswersTable.FileName: evidence.AnswersTable.EncodeHeader(),
		evidence.IssuesTable.FileName:  evidence.IssuesTable.EncodeHeader(),
	}
	tables := tableReaders{}
	for fileName, header := range headersByFileName {
		// A file in a ZIP archive holds no resource of its own, so it needs no Close.
		file, err := archive.Open(fileName)
		if err != nil {
			return nil, newMismatchError(fileName, "cannot be read: %v", err)
		}
		tables[fileName] = bufio.NewReader(file)
		if err := tables.checkLines(fileName, header, "header"); err != nil {
			return nil, err
		}
	}
	return tables, nil
}

// checkRows requires the next rows of table to be those that record produces.
func checkRows[Record any](
	tables tableReaders, table evidence.Table[Record], site evidence.Site, record Record, key recordKey,
) error {
	var expected bytes.Buffer
	if err := table.AppendRows(&expected, site, []Record{record}); err != nil {
		return err
	}
	return tables.checkLines(table.FileName, expected.Bytes(), key.String())
}

func (t tableReaders) checkLines(fileName string, expected []byte, recordName string) error {
	for expectedLine := range bytes.Lines(expected) {
		line, err := t[fileName].ReadBytes('\n')
		if err != nil || !bytes.Equal(line, expectedLine) {
			return newMismatchError(recordName+" in "+fileName, "line is %q; expected %q", line, expectedLine)
		}
	}
	return nil
}

// checkEnd refuses rows that follow those of the last record.
func (t tableReaders) checkEnd() error {
	for fileName, reader := range t {
		if line, err := reader.ReadBytes('\n'); len(line) > 0 || !errors.Is(err, io.EOF) {
			return newMismatchError(fileName, "line %q belongs to no record", line)
		}
	}
	return nil
}
