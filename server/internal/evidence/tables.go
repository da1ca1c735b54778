package evidence

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/scoring"
	"roundmark/server/internal/timezone"
)

// byteOrderMark makes Excel read a CSV file as UTF-8.
const byteOrderMark = "\uFEFF"

// Table is a CSV file whose rows come from records of one type.
type Table[Record any] struct {
	FileName  string
	columns   []string
	writeRows func(writer *csv.Writer, site Site, location *time.Location, record Record) error
}

// The CSV tables.
var (
	RunsTable = Table[*Run]{FileName: "runs.csv", writeRows: writeRunRows, columns: []string{
		"Site", "Site code", "Checklist", "Version", "Category", "Completed by", "Due", "Started", "Completed",
		"Received", "Time zone", "Timing", "Score", "Result", "Non-conformities", "Corrections", "Corrected score",
		"Flags", "Run ID", "Digest",
	}}
	AnswersTable = Table[*Run]{FileName: "answers.csv", writeRows: writeAnswerRows, columns: []string{
		"Site", "Site code", "Checklist", "Completed", "Section", "Step", "Answer", "Unit", "Result", "Note",
		"Answered by", "Answered", "Time zone", "Corrected answer", "Correction reason", "Photos", "Run ID",
	}}
	IssuesTable = Table[*Issue]{FileName: "issues.csv", writeRows: writeIssueRows, columns: []string{
		"Site", "Site code", "Title", "Description", "Severity", "Status", "Checklist", "Reported by", "Reported",
		"Owner", "Due date", "Updated", "Time zone", "Last comment", "Photos", "Issue ID", "Run ID",
	}}
)

var (
	categoryLabels = map[api.Category]string{
		api.CategorySop: "SOP", api.CategoryAudit: "Audit", api.CategorySafety: "Safety",
	}
	outcomeLabels = map[scoring.Outcome]string{
		scoring.OutcomePass: "Pass", scoring.OutcomeFail: "Fail", scoring.OutcomeNA: "N.A.",
		scoring.OutcomeRecorded: "Recorded", scoring.OutcomeUnanswered: "Unanswered",
	}
)

// EncodeHeader returns the start of the file, up to its first row.
func (t Table[Record]) EncodeHeader() []byte {
	return []byte(byteOrderMark + strings.Join(t.columns, ",") + "\r\n")
}

// AppendRows adds the rows of a site's records to buffer. Runs must be completed.
func (t Table[Record]) AppendRows(buffer *bytes.Buffer, site Site, records []Record) error {
	location, err := timezone.LoadLocation(site.TimeZone)
	if err != nil {
		return fmt.Errorf("load time zone of site %s: %w", site.ID, err)
	}
	site.Name, site.Code = EscapeText(site.Name), EscapeText(site.Code)
	writer := csv.NewWriter(buffer)
	writer.UseCRLF = true
	for _, record := range records {
		if err := t.writeRows(writer, site, location, record); err != nil {
			return fmt.Errorf("encode rows of %s: %w", t.FileName, err)
		}
	}
	writer.Flush()
	return writer.Error()
}

func writeRunRows(writer *csv.Writer, site Site, location *time.Location, run *Run) error {
	correctedScore := ""
	if len(run.Corrections) > 0 {
		correctedScore = formatScore(run.Evaluate(run.Corrections).ScoreTenths)
	}
	return writer.Write([]string{
		site.Name, site.Code, EscapeText(run.Version.Content.Name), strconv.Itoa(run.Version.Version),
		categoryLabels[run.Version.Content.Category], EscapeText(run.PerformerName),
		formatTime(run.DueAt, location), formatTime(&run.StartedAt, location),
		formatTime(run.CompletedAt, location), formatTime(run.ReceivedAt, location), site.TimeZone,
		formatLabel(string(GetCompletionStatus(run.DueAt, *run.CompletedAt))),
		formatScore(run.ScoreTenths), formatLabel(getText(run.Verdict)), strconv.Itoa(run.NonConformityCount),
		strconv.Itoa(len(run.Corrections)), correctedScore,
		strings.Join(database.MapRows(run.Flags, formatLabel), ", "), run.ID.String(), run.Digest,
	})
}

// writeAnswerRows writes one row per visible step, answered or not, in template order.
func writeAnswerRows(writer *csv.Writer, site Site, location *time.Location, run *Run) error {
	answersByStepID := make(map[uuid.UUID]*Answer, len(run.Answers))
	for index := range run.Answers {
		answersByStepID[run.Answers[index].StepID] = &run.Answers[index]
	}
	newestCorrections := make(map[uuid.UUID]Correction, len(run.Corrections))
	for _, correction := range run.Corrections {
		newestCorrections[correction.StepID] = correction
	}
	outcomes := run.Evaluate(nil).Outcomes
	templateName, runID := EscapeText(run.Version.Content.Name), run.ID.String()
	completedAt := formatTime(run.CompletedAt, location)

	for _, section := range run.Version.Content.Sections {
		sectionTitle := EscapeText(section.Title)
		for _, step := range section.Steps {
			outcome, isVisible := outcomes[step.ID]
			if !isVisible {
				continue
			}
			answer, correction := answersByStepID[step.ID], newestCorrections[step.ID]
			if answer == nil {
				answer = &Answer{}
			}
			photoPaths := formatPhotoPaths(run.Photos, func(photo Photo) bool {
				return photo.StepID != nil && *photo.StepID == step.ID && !photo.AfterCompletion
			})
			err := writer.Write([]string{
				site.Name, site.Code, templateName, completedAt, sectionTitle, EscapeText(step.Prompt),
				formatAnswer(step, answer.Response), EscapeText(step.Unit), outcomeLabels[outcome],
				EscapeText(answer.Note), EscapeText(answer.AuthorName), formatTime(&answer.AnsweredAt, location),
				site.TimeZone, formatAnswer(step, correction.Response), EscapeText(correction.Reason),
				photoPaths, runID,
			})
			if err != nil {
				return err
			}
		}
	}
	return nil
}

func writeIssueRows(writer *csv.Writer, site Site, location *time.Location, issue *Issue) error {
	var dueDate, lastComment, runID string
	if issue.DueDate != nil {
		dueDate = issue.DueDate.Format(time.DateOnly)
	}
	if len(issue.Comments) > 0 {
		lastComment = issue.Comments[len(issue.Comments)-1].Text
	}
	if issue.SourceRunID != nil {
		runID = issue.SourceRunID.String()
	}
	return writer.Write([]string{
		site.Name, site.Code, EscapeText(issue.Title), EscapeText(issue.Description),
		formatLabel(issue.Severity), formatLabel(issue.Status), EscapeText(getText(issue.TemplateName)),
		EscapeText(issue.ReporterName), formatTime(&issue.CreatedAt, location),
		EscapeText(getText(issue.OwnerName)), dueDate, formatTime(&issue.UpdatedAt, location), site.TimeZone,
		EscapeText(lastComment), formatPhotoPaths(issue.Photos, func(Photo) bool { return true }),
		issue.ID.String(), runID,
	})
}
