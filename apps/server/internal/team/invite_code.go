package team

import (
	"fmt"
	"regexp"

	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/text"
)

const inviteCodeLength = 8

// InviteCodePattern matches a well-formed, normalized invite code.
var InviteCodePattern = regexp.MustCompile(fmt.Sprintf("^[%s]{%d}$", text.UnambiguousAlphabet, inviteCodeLength))

var errInvalidInviteCode = apperror.New(openapi.ErrorCodeInvalidInviteCode, "no team has this invite code")

// generateInviteCode returns a code that no team uses.
func generateInviteCode(db *gorm.DB) (string, error) {
	for {
		code := text.GenerateCode(text.UnambiguousAlphabet, inviteCodeLength)
		var teamCount int64
		if err := db.Model(&Team{}).Where("invite_code = ?", code).Count(&teamCount).Error; err != nil {
			return "", err
		}
		if teamCount == 0 {
			return code, nil
		}
	}
}

func lockRosterByInviteCode(tx *gorm.DB, input string) (roster, error) {
	code := text.NormalizeCode(input)
	if !InviteCodePattern.MatchString(code) {
		return roster{}, errInvalidInviteCode
	}
	team, err := takeTeam(tx.Clauses(forUpdate).Where("invite_code = ?", code), errInvalidInviteCode)
	if err != nil {
		return roster{}, err
	}
	return loadRoster(tx, team)
}
