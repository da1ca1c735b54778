package history

import (
	"context"
	"fmt"
	"time"

	"roundmark/server/internal/database"
)

// recentSearchPeriod is searched first. A common word fills its page there, which avoids
// collecting its matches from all history.
const recentSearchPeriod = 3 * 24 * time.Hour

const wordCondition = `search_vector @@ %[1]s::text::tsquery OR site_id = ANY(%[2]s)
	OR template_version_id = ANY(%[3]s) OR member_id = ANY(%[4]s) OR owner_id = ANY(%[4]s)`

// searchKeys returns the newest keys of query that match every word of search. pageStart is the
// time from which the page is expected to go back.
func (h Handler) searchKeys(
	ctx context.Context, query recordQuery, search database.ResolveHistorySearchWordsParams,
	pageStart time.Time, rowLimit int,
) ([]recordKey, error) {
	words, err := database.New(h.Pool).ResolveHistorySearchWords(ctx, search)
	if err != nil {
		return nil, fmt.Errorf("resolve search words: %w", err)
	}
	if len(words) == 0 {
		return []recordKey{}, nil
	}
	for _, word := range words {
		query = query.withCondition(wordCondition, word.PrefixQuery, word.SiteIds, word.VersionIds, word.MemberIds)
	}

	recentQuery := query.withCondition("occurred_at >= %s", pageStart.Add(-recentSearchPeriod))
	keys, err := recentQuery.listKeys(ctx, h.Pool, rowLimit)
	if err != nil || len(keys) == rowLimit {
		return keys, err
	}
	query.materialised = true
	return query.listKeys(ctx, h.Pool, rowLimit)
}
