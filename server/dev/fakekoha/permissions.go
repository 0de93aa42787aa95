package fakekoha

import (
	"encoding/json"
	"net/http"
	"strings"
)

// Permission is "module.subpermission". The subpermission "1" is the whole module.
type Permission string

// The service account has every permission until RevokePermission removes it.
const (
	PermissionCatalogue        Permission = "catalogue.1"
	PermissionAllBorrowers     Permission = "borrowers.1"
	PermissionValidatePassword Permission = "borrowers.api_validate_password"
	PermissionEditBorrowers    Permission = "borrowers.edit_borrowers"
	PermissionListBorrowers    Permission = "borrowers.list_borrowers"
	// Without PermissionViewAnyBorrower, patrons outside the first branch are 404.
	PermissionViewAnyBorrower  Permission = "borrowers.view_borrower_infos_from_any_libraries"
	PermissionCirculate        Permission = "circulate.circulate_remaining_permissions"
	PermissionAllHolds         Permission = "reserveforothers.1"
	PermissionPlaceHolds       Permission = "reserveforothers.place_holds"
	PermissionUpdateCharges    Permission = "updatecharges.remaining_permissions"
	PermissionManageCategories Permission = "parameters.manage_patron_categories"

	// permissionReadBorrower is met by PermissionListBorrowers or PermissionEditBorrowers.
	permissionReadBorrower Permission = "borrowers.list_borrowers or edit_borrowers"
)

// RevokePermission removes a permission, and with it the whole-module permission.
func (k *Koha) RevokePermission(permission Permission) {
	defer k.lock()()
	module, _, _ := strings.Cut(string(permission), ".")
	k.revokedPermissions[permission] = true
	k.revokedPermissions[Permission(module+".1")] = true
}

func (k *Koha) hasPermission(permission Permission) bool {
	if permission == permissionReadBorrower {
		return k.hasPermission(PermissionListBorrowers) || k.hasPermission(PermissionEditBorrowers)
	}
	return !k.revokedPermissions[permission]
}

// authorize returns the 401 or 403 reply for a request that may not use a route.
func (k *Koha) authorize(request *request, permissions []Permission) (reply, bool) {
	if len(permissions) == 0 {
		return reply{}, true
	}
	token, _ := strings.CutPrefix(request.Header.Get("Authorization"), "Bearer ")
	if !k.now().Before(k.tokenExpiries[token]) {
		return newErrorReply(http.StatusUnauthorized, "Authentication failure.", ""), false
	}
	for _, permission := range permissions {
		if !k.hasPermission(permission) {
			return newPermissionReply(permissions), false
		}
	}
	return reply{}, true
}

func newPermissionReply(permissions []Permission) reply {
	required := map[string]string{}
	for _, permission := range permissions {
		module, subpermission, _ := strings.Cut(string(permission), ".")
		required[module] = subpermission
	}
	encoded := encodeJSON(required)
	if permissions[0] == permissionReadBorrower {
		encoded = encodeJSON([]map[string]string{{"borrowers": "list_borrowers"}, {"borrowers": "edit_borrowers"}})
	}
	return newJSONReply(http.StatusForbidden, struct {
		Error               string          `json:"error"`
		RequiredPermissions json.RawMessage `json:"required_permissions"`
	}{"Authorization failure. Missing required permission(s).", encoded})
}
