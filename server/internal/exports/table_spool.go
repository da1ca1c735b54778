package exports

import (
	"bytes"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"roundmark/server/internal/evidence"
)

// tableSpool collects an archive's CSV files in a temporary directory. A ZIP stream takes one file
// at a time, and reading the records again for each table could show a later state of them.
type tableSpool struct {
	directory string
	buffer    bytes.Buffer
}

func createTableSpool() (*tableSpool, error) {
	directory, err := os.MkdirTemp("", "roundmark-export-")
	if err != nil {
		return nil, fmt.Errorf("create temporary directory: %w", err)
	}
	spool := &tableSpool{directory: directory}
	err = errors.Join(
		spool.appendBytes(evidence.RunsTable.FileName, evidence.RunsTable.EncodeHeader()),
		spool.appendBytes(evidence.AnswersTable.FileName, evidence.AnswersTable.EncodeHeader()),
		spool.appendBytes(evidence.IssuesTable.FileName, evidence.IssuesTable.EncodeHeader()),
	)
	if err != nil {
		return nil, errors.Join(err, spool.removeFiles())
	}
	return spool, nil
}

func (s *tableSpool) appendRuns(site evidence.Site, runs []*evidence.Run) error {
	return errors.Join(
		appendTableRows(s, evidence.RunsTable, site, runs),
		appendTableRows(s, evidence.AnswersTable, site, runs),
	)
}

func (s *tableSpool) appendIssues(site evidence.Site, issues []*evidence.Issue) error {
	return appendTableRows(s, evidence.IssuesTable, site, issues)
}

func appendTableRows[Record any](
	spool *tableSpool, table evidence.Table[Record], site evidence.Site, records []Record,
) error {
	spool.buffer.Reset()
	if err := table.AppendRows(&spool.buffer, site, records); err != nil {
		return err
	}
	return spool.appendBytes(table.FileName, spool.buffer.Bytes())
}

func (s *tableSpool) appendBytes(fileName string, data []byte) error {
	file, err := os.OpenFile(filepath.Join(s.directory, fileName), os.O_WRONLY|os.O_CREATE|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	_, err = file.Write(data)
	return errors.Join(err, file.Close())
}

func (s *tableSpool) copyFiles(destination *zipWriter) error {
	entries, err := os.ReadDir(s.directory)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		file, err := os.Open(filepath.Join(s.directory, entry.Name()))
		if err != nil {
			return err
		}
		if err := errors.Join(destination.copyFile(entry.Name(), file), file.Close()); err != nil {
			return err
		}
	}
	return nil
}

func (s *tableSpool) removeFiles() error {
	return os.RemoveAll(s.directory)
}
