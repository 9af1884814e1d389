package apitest

import (
	"fmt"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/mail"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

var signInCodePattern = regexp.MustCompile(`\d{6}`)

// User is a client with a session token.
type User struct {
	Client
	ID    uuid.UUID
	Email string

	server *Server
}

// CreateUser signs in as a new user whose email derives from displayName, and sets that name.
func (s *Server) CreateUser(displayName string) *User {
	s.t.Helper()
	user := s.SignIn(strings.ToLower(strings.ReplaceAll(displayName, " ", ".")) + "@example.com")
	user.Patch("/me", JSON{"displayName": displayName}).RequireSuccess()
	return user
}

// SignIn opens a session with an emailed code.
func (s *Server) SignIn(email string) *User {
	s.t.Helper()
	code := s.RequestSignInCode(email)
	result := Decode[openapi.SignInResult](s.Post("/auth/verify", JSON{"email": email, "code": code}))
	return &User{Client: s.WithToken(result.Token), ID: result.User.ID, Email: result.User.Email, server: s}
}

// RequestSignInCode requests a code and returns it as read from the email.
func (s *Server) RequestSignInCode(email string) string {
	s.t.Helper()
	s.Post("/auth/request", JSON{"email": email}).RequireSuccess()
	return FindSignInCode(s.t, s.Mail.ListMessages(email))
}

// FindSignInCode returns the code in the last of messages.
func FindSignInCode(t testing.TB, messages []mail.Message) string {
	t.Helper()
	require.NotEmpty(t, messages)
	return signInCodePattern.FindString(messages[len(messages)-1].Text)
}

func (u *User) BlockUser(other *User) {
	u.t.Helper()
	u.Put("/blocks/"+other.ID.String(), nil).RequireSuccess()
}

// CloneRows copies the user's rows in tables, which must start with "users", for cloneCount new
// users, and returns their ids. It is for tests that need more users than the API creates quickly.
func (u *User) CloneRows(cloneCount int, tables ...string) []uuid.UUID {
	u.t.Helper()
	cloneIDs := make(uuid.UUIDs, cloneCount)
	for i := range cloneIDs {
		cloneIDs[i] = uuid.New()
	}
	for _, table := range tables {
		userColumn := "user_id"
		if table == "users" {
			userColumn = "id"
		}
		query := fmt.Sprintf(`
			INSERT INTO %[1]s
			SELECT clone.*
			FROM %[1]s original, unnest(string_to_array(?, ',')) clone_id,
				jsonb_populate_record(original, jsonb_build_object('%[2]s', clone_id, 'email', clone_id)) clone
			WHERE original.%[2]s = ?`, table, userColumn)
		require.NoError(u.t, u.server.DB.Exec(query, strings.Join(cloneIDs.Strings(), ","), u.ID).Error)
	}
	return cloneIDs
}
