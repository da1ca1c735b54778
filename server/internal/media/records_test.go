package media_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/media"
)

func (f fixture) getOwner() media.PhotoOwner {
	return media.PhotoOwner{SiteID: f.Site.ID, RunID: &f.run.ID}
}

func (f fixture) storeRecord(
	t *testing.T, member *testserver.Member, owner media.PhotoOwner, photo api.PhotoInput,
) (isChanged bool, err error) {
	actor := auditlog.Actor{OrgID: member.OrgID, MemberID: &member.ID}
	err = auditlog.RunTransaction(t.Context(), f.Pool, actor, f.Clock.Now(), func(tx *auditlog.Transaction) error {
		isChanged, err = media.StorePhotoRecords(t.Context(), tx, owner, []api.PhotoInput{photo})
		return err
	})
	return isChanged, err
}

func markDeleted(photo api.PhotoInput) api.PhotoInput {
	photo.DeletedAt = &photo.TakenAt
	return photo
}

func TestStorePhotoRecordsChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	completedOwner := f.getOwner()
	completedOwner.AfterCompletion = true
	expectedActions := f.ListAuditActions(t, f.run.ID)

	for name, test := range map[string]struct {
		member *testserver.Member
		owner  media.PhotoOwner
		photo  api.PhotoInput
	}{
		"for a replay":                     {f.worker, f.getOwner(), f.photo},
		"for a deletion by another member": {f.CreateMember(t, api.RoleManager), f.getOwner(), markDeleted(f.photo)},
		"for a deletion after completion":  {f.worker, completedOwner, markDeleted(f.photo)},
	} {
		t.Run(name, func(t *testing.T) {
			isChanged, err := f.storeRecord(t, test.member, test.owner, test.photo)

			require.NoError(t, err)
			require.False(t, isChanged)
			require.Equal(t, expectedActions, f.ListAuditActions(t, f.run.ID))
		})
	}
}

func TestStorePhotoRecordsLogsDeletionWithHash(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	isChanged, err := f.storeRecord(t, f.worker, f.getOwner(), markDeleted(f.photo))

	require.NoError(t, err)
	require.True(t, isChanged)
	require.Equal(t, 1, f.CountRows(t,
		"audit_log WHERE subject_id = $1 AND action = 'deleted' AND strpos(diff, $2) > 0", f.run.ID, f.photo.Sha256))
}

func TestDelayedPushDoesNotRestoreDeletedPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	photo := testserver.BuildStepPhoto(*f.photo.StepID, f.Clock.Now())
	_, err := f.storeRecord(t, f.worker, f.getOwner(), markDeleted(photo))
	require.NoError(t, err)

	_, err = f.storeRecord(t, f.worker, f.getOwner(), photo)

	require.NoError(t, err)
	require.Equal(t, 1, f.CountRows(t, "photos WHERE id = $1 AND deleted_at IS NOT NULL", photo.ID))
}

func TestStorePhotoRecordsRefusesTakenID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherStepPhoto, trainingFilePhoto := f.photo, f.photo
	otherStepPhoto.StepID, trainingFilePhoto.ID = new(ids.New()), ids.New()
	f.CreateMember(t, api.RoleManager).SendFile(t, trainingFilePhoto.ID, api.MediaPurposeTraining, f.content)

	for name, test := range map[string]struct {
		member *testserver.Member
		owner  media.PhotoOwner
		photo  api.PhotoInput
	}{
		"of another run":          {f.worker, media.PhotoOwner{SiteID: f.Site.ID, RunID: new(ids.New())}, f.photo},
		"of another step":         {f.worker, f.getOwner(), otherStepPhoto},
		"of another organisation": {f.WithNewOrganisation(t).CreateMember(t, api.RoleAdmin), f.getOwner(), f.photo},
		"of a training file":      {f.worker, f.getOwner(), trainingFilePhoto},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := f.storeRecord(t, test.member, test.owner, test.photo)

			require.ErrorContains(t, err, "photo_id_taken")
		})
	}
}
