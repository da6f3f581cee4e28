package main

import (
	"bytes"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"voisol/internal/auth"
	"voisol/internal/database"
	"voisol/internal/openapi"
)

// useTemporaryDatabase points the commands at a path that does not exist yet.
func useTemporaryDatabase(t *testing.T) {
	t.Helper()
	t.Setenv("VOISOL_DATABASE_PATH", filepath.Join(t.TempDir(), "voisol.db"))
}

// executeCommand runs voisol with arguments and standard input, and returns its standard output.
func executeCommand(t *testing.T, input string, arguments ...string) (string, error) {
	t.Helper()
	var output bytes.Buffer
	command := newRootCommand()
	command.SetArgs(arguments)
	command.SetIn(strings.NewReader(input))
	command.SetOut(&output)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func createOperator(t *testing.T, input string) error {
	t.Helper()
	_, err := executeCommand(t, input, "create-operator", "--email", "Operator@example.org")
	return err
}

func listUsers(t *testing.T) (users []auth.User) {
	t.Helper()
	require.NoError(t, withExistingDatabase(t.Context(), func(db *database.DB) error {
		return db.Reader.Find(&users).Error
	}))
	return users
}

func TestCreateOperatorTakesThePasswordWithoutItsLineEnding(t *testing.T) {
	useTemporaryDatabase(t)

	require.NoError(t, createOperator(t, " a long passphrase \r\n"))

	users := listUsers(t)
	require.Len(t, users, 1)
	assert.Equal(t, openapi.RoleOperator, users[0].Role)
	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(users[0].PasswordHash), []byte(" a long passphrase ")))
}

func TestCreateOperatorRefusesAShortPassword(t *testing.T) {
	useTemporaryDatabase(t)

	assert.EqualError(t, createOperator(t, "short"), "password must have at least 10 characters")
}

func TestCreateOperatorRefusesAnExistingAddress(t *testing.T) {
	useTemporaryDatabase(t)
	require.NoError(t, createOperator(t, "a long passphrase"))

	assert.EqualError(t, createOperator(t, "another passphrase"), `an account with email "operator@example.org" already exists`)
}

func TestRemoveUserDeletesTheAccount(t *testing.T) {
	useTemporaryDatabase(t)
	require.NoError(t, createOperator(t, "a long passphrase"))

	output, err := executeCommand(t, "", "remove-user", "--email", "OPERATOR@example.org")

	require.NoError(t, err)
	assert.Equal(t, "Removed operator operator@example.org\n", output)
	assert.Empty(t, listUsers(t))
}

func TestRemoveUserRefusesAnUnknownAddress(t *testing.T) {
	useTemporaryDatabase(t)
	require.NoError(t, createOperator(t, "a long passphrase"))

	_, err := executeCommand(t, "", "remove-user", "--email", "unknown@example.org")

	assert.EqualError(t, err, `no account has email "unknown@example.org"`)
}

func TestRemoveUserDoesNotCreateAbsentDatabase(t *testing.T) {
	useTemporaryDatabase(t)

	_, err := executeCommand(t, "", "remove-user", "--email", "operator@example.org")

	require.ErrorContains(t, err, "VOISOL_DATABASE_PATH")
	assert.NoFileExists(t, os.Getenv("VOISOL_DATABASE_PATH"))
}
