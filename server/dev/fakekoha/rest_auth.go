package fakekoha

import (
	"cmp"
	"crypto/rand"
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"time"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"
)

const tokenLifetime = time.Hour

func (k *Koha) describeAuthEndpoints() map[Route]endpoint {
	loginPermission := PermissionValidatePassword
	if k.options.Release == Release2411 {
		loginPermission = PermissionAllBorrowers
	}
	return map[Route]endpoint{
		RouteToken: {handle: k.issueToken},
		RouteLogin: {handle: k.validatePassword, permissions: []Permission{loginPermission}},
	}
}

// ExpireTokens invalidates every access token issued so far.
func (k *Koha) ExpireTokens() {
	defer k.lock()()
	clear(k.tokenExpiries)
}

func (k *Koha) issueToken(request *request) reply {
	form, err := url.ParseQuery(string(request.body))
	if err != nil || form.Get("grant_type") != "client_credentials" || k.preferences.OAuthDisabled {
		return newErrorReply(http.StatusBadRequest, "Unimplemented grant type", "")
	}
	clientID, clientSecret, hasBasicHeader := request.BasicAuth()
	if !hasBasicHeader {
		clientID, clientSecret = form.Get("client_id"), form.Get("client_secret")
	}
	if clientID != k.options.ClientID || clientSecret != k.options.ClientSecret {
		return newErrorReply(http.StatusForbidden, "access_denied", "")
	}
	token := rand.Text()
	k.tokenExpiries[token] = k.now().Add(tokenLifetime)
	return newJSONReply(http.StatusOK, struct {
		AccessToken string `json:"access_token"`
		ExpiresIn   int    `json:"expires_in"`
		TokenType   string `json:"token_type"`
	}{token, int(tokenLifetime.Seconds()), "Bearer"})
}

func (k *Koha) validatePassword(request *request) reply {
	var credentials struct {
		Identifier string `json:"identifier"`
		UserID     string `json:"userid"`
		Password   string `json:"password"`
	}
	if err := json.Unmarshal(request.body, &credentials); err != nil {
		return newSchemaErrorReply(http.StatusBadRequest, err.Error(), "/body")
	}
	candidates := k.listLoginCandidates(cmp.Or(credentials.Identifier, credentials.UserID), credentials.Identifier != "")
	member, isValid := findRow(candidates, func(member *Member) bool {
		return member.Password == credentials.Password && !k.isLocked(member)
	})
	if !isValid {
		if len(candidates) > 0 && !k.isLocked(candidates[0]) {
			candidates[0].LoginAttempts++
		}
		return newErrorReply(http.StatusBadRequest, "Validation failed", "")
	}
	if member.PasswordExpired {
		return newErrorReply(http.StatusBadRequest, "Password expired", "")
	}
	member.LoginAttempts = 0
	return newJSONReply(http.StatusCreated, struct {
		CardNumber string `json:"cardnumber"`
		PatronID   ID     `json:"patron_id"`
		UserID     string `json:"userid"`
	}{member.CardNumber, member.ID, member.UserID})
}

// listLoginCandidates returns the patron with this userid before the patron
// with this card number. 26.05 tries only the first of them. The comparison
// ignores case, accents and trailing spaces, like Koha's database collation.
func (k *Koha) listLoginCandidates(identifier string, acceptsCardNumber bool) []*Member {
	collator := collate.New(language.Und, collate.Loose)
	matches := func(value string) bool {
		return collator.CompareString(value, strings.TrimRight(identifier, " ")) == 0
	}
	candidates := filterRows(k.members.rows, func(member *Member) bool { return matches(member.UserID) })
	if !acceptsCardNumber || (k.options.Release == Release2605 && len(candidates) > 0) {
		return candidates
	}
	return append(candidates, filterRows(k.members.rows, func(member *Member) bool { return matches(member.CardNumber) })...)
}

func (k *Koha) isLocked(member *Member) bool {
	limit := k.preferences.FailedLoginAttempts
	return limit > 0 && member.LoginAttempts >= limit
}
