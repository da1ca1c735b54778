package runs_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

// pushWithSkew pushes input from a phone whose clock is ahead by skew and that has not learned it.
func (f *runFixture) pushWithSkew(input api.RunInput, skew time.Duration) {
	f.t.Helper()
	batch := testserver.BuildPushBatch(f.t, f.Clock.Now().Add(skew), api.PushItem{Run: &input})
	testserver.RequireApplied(f.t, f.worker.SendBatch(f.t, batch)...)
}

func (f *runFixture) buildSkewedInput(value string, skew time.Duration) api.RunInput {
	input := f.buildInput(f.editAnswer(0, value))
	input.StartedAt = input.StartedAt.Add(skew)
	input.Answers[0].AnsweredAt = input.Answers[0].AnsweredAt.Add(skew)
	return input
}

func TestRunSubmittedOfflineKeepsBothTimes(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	completedAt, receivedAt := testserver.StartTime.Add(50*time.Minute), testserver.StartTime.Add(3*time.Hour)
	input := testserver.WithSubmission(f.buildInput(f.editAnswer(0, "pass")), completedAt)
	f.Clock.SetTime(receivedAt)

	f.worker.PushRun(t, input)

	summary := f.fetchRun().Summary
	require.Equal(t, &completedAt, summary.CompletedAt)
	require.Equal(t, &receivedAt, summary.ReceivedAt)
	require.Equal(t, 1, f.CountRows(t, "assignments WHERE completed_at <= due_at"))
}

func TestFastClockDoesNotWin(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for name, test := range map[string]struct{ skew, offlineDuration time.Duration }{
		"stamp still in the future": {24 * time.Hour, 10 * time.Minute},
		"stamp already in the past": {time.Hour, 3 * time.Hour},
	} {
		t.Run(name, func(t *testing.T) {
			f := addRunFixture(t, server)
			earlier := f.buildSkewedInput("pass", test.skew)
			f.other.PushRun(t, f.buildInput(f.editAnswer(0, "fail")))
			f.Clock.AdvanceTime(test.offlineDuration)

			f.pushWithSkew(earlier, test.skew)

			require.Equal(t, "fail", f.fetchRun().Answers[0].Value)
			require.Subset(t, f.listRunActions(), []string{"answer.created", "answer.superseded"})
		})
	}
}

func TestFastClockThatSyncsFirstDoesNotWin(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	earlier, later := f.buildSkewedInput("pass", 24*time.Hour), f.buildInput(f.editAnswer(0, "fail"))
	f.Clock.AdvanceTime(time.Hour)
	f.pushWithSkew(earlier, 24*time.Hour)

	f.other.PushRun(t, later)

	require.Equal(t, "fail", f.fetchRun().Answers[0].Value)
}

func TestSlowClockDoesNotLose(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.other.PushRun(t, f.buildInput(f.editAnswer(0, "pass")))

	f.pushWithSkew(f.buildSkewedInput("fail", -24*time.Hour), -24*time.Hour)

	require.Equal(t, "fail", f.fetchRun().Answers[0].Value)
}

func TestClockJumpAfterEditKeepsAuthorsOwnOrder(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "pass")))

	f.pushWithSkew(f.buildInput(f.editAnswer(0, "fail")), 24*time.Hour)

	require.Equal(t, "fail", f.fetchRun().Answers[0].Value)
}

func TestEditAfterClockCorrectionReplacesSamePhonesShiftedEdit(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.pushWithSkew(f.buildSkewedInput("pass", -time.Hour), -time.Hour)

	f.worker.PushRun(t, f.buildSkewedInput("fail", -30*time.Minute))

	require.Equal(t, "fail", f.fetchRun().Answers[0].Value)
}

func TestFastClockDoesNotWinOverSameMembersOtherPhone(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	session, err := f.Sessions.CreateSession(t.Context(), f.Queries, f.worker.UserID, &f.worker.ID)
	require.NoError(t, err)
	otherPhone := testserver.Member{Client: f.NewClient(t, &session)}
	earlier := f.buildSkewedInput("pass", 24*time.Hour)
	otherPhone.PushRun(t, f.buildInput(f.editAnswer(0, "fail")))

	f.pushWithSkew(earlier, 24*time.Hour)

	require.Equal(t, "fail", f.fetchRun().Answers[0].Value)
}

func TestClockJumpDoesNotMoveStoredStart(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "pass")))

	f.pushWithSkew(f.buildInput(f.editAnswer(0, "fail")), 24*time.Hour)

	require.Equal(t, testserver.StartTime, f.fetchRun().Summary.StartedAt)
}

func TestUnlearnedOffsetFlagsRun(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)

	f.pushWithSkew(f.buildSkewedInput("pass", time.Hour), time.Hour)

	require.Equal(t, []api.RunFlag{api.RunFlagClockChanged}, f.fetchRun().Summary.Flags)
}

func TestLearnedOffsetIsNeitherFlaggedNorAppliedTwice(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	input := f.buildInput(f.editAnswer(0, "pass"))
	batch := testserver.BuildPushBatch(t, f.Clock.Now().Add(time.Hour), api.PushItem{Run: &input})
	batch.ClockOffsetMs = float64(-time.Hour.Milliseconds())

	testserver.RequireApplied(t, f.worker.SendBatch(t, batch)...)

	run := f.fetchRun()
	require.Empty(t, run.Summary.Flags)
	require.Equal(t, input.Answers[0].AnsweredAt, run.Answers[0].AnsweredAt)
}

func TestFutureTimesAreClamped(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	input := testserver.WithSubmission(f.buildSkewedInput("pass", time.Hour), f.Clock.Now().Add(time.Hour))

	f.worker.PushRun(t, input)

	run := f.fetchRun()
	require.Equal(t, f.Clock.Now(), run.Answers[0].AnsweredAt)
	require.Equal(t, f.Clock.Now(), *run.Summary.CompletedAt)
}

func TestUnscheduledRunIsDatedInSiteZone(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	site := f.CreateSite(t, "Honolulu", "Pacific/Honolulu")
	worker := f.CreateMember(t, api.RoleWorker, site.ID)

	worker.PushRun(t, testserver.BuildRunInput(f.version, site.ID, testserver.StartTime, "pass"))

	require.Equal(t, 1, f.CountRows(t, "runs WHERE local_date = '2027-01-10'"))
}
