package account

// exportSection is one property of the export.
type exportSection struct {
	name string
	// query selects the rows of the user @userID.
	query string
	// omittedColumns are credentials and other users' private data.
	omittedColumns []string
	// isSingleRow makes the value an object, or null, instead of an array.
	isSingleRow bool
}

// exportSections leaves out who blocked or reported the user, which is those users' data.
var exportSections = []exportSection{
	{name: "user", query: "SELECT * FROM users WHERE id = @userID", isSingleRow: true},
	{
		name:           "signInCodes",
		query:          "SELECT * FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = @userID) ORDER BY id",
		omittedColumns: []string{"id", "code_hash"},
	},
	newTableSection("auth_sessions", "created_at", "id"),
	newTableSection("pairing_tokens", "expires_at", "token_hash"),
	newTableSection("devices", "created_at", "token_hash"),
	newTableSection("push_tokens", "registered_at", "token", "auth_session_id"),
	newTableSection("subscriptions", "expires_at", "purchase_token"),
	{name: "garden", query: "SELECT * FROM gardens WHERE user_id = @userID", isSingleRow: true},
	newTableSection("plots", "plot_id"),
	newTableSection("inventory_items", "unlocked_at, item_id"),
	{
		name: "teams",
		query: `SELECT teams.id, name, created_at, joined_at, owner_id = user_id AS is_owner
			FROM team_members JOIN teams ON teams.id = team_id WHERE user_id = @userID ORDER BY joined_at`,
	},
	{
		name:           "sentTeamMessages",
		query:          "SELECT * FROM team_messages WHERE from_user_id = @userID ORDER BY at",
		omittedColumns: []string{"is_read"},
	},
	{
		name:           "receivedTeamMessages",
		query:          "SELECT * FROM team_messages WHERE to_user_id = @userID ORDER BY at",
		omittedColumns: []string{"client_id", "sender_date"},
	},
	newTableSection("blocks", "created_at"),
	newTableSection("abuse_reports", "created_at"),
	{name: "lifetimeTotals", query: "SELECT * FROM lifetime_totals WHERE user_id = @userID", isSingleRow: true},
	newTableSection("streak_runs", "end_date"),
	newTableSection("daily_stats", "date"),
	newTableSection("activity_rollups", "date"),
	newTableSection("agent_sessions", "started_at"),
	newTableSection("alerts", "occurred_at"),
	newTableSection("active_minutes", "minute"),
	newTableSection("activity_events", "at"),
}

// newTableSection exports a table that has a user_id column.
func newTableSection(table, order string, omittedColumns ...string) exportSection {
	return exportSection{
		name:           convertToCamelCase(table),
		query:          "SELECT * FROM " + table + " WHERE user_id = @userID ORDER BY " + order,
		omittedColumns: omittedColumns,
	}
}
