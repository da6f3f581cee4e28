package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"
	"time"

	"github.com/spf13/cobra"
	"golang.org/x/term"

	"voisol/internal/auth"
	"voisol/internal/config"
	"voisol/internal/database"
	"voisol/internal/openapi"
)

const maxPasswordInputBytes = 1024

func newCreateOperatorCommand() *cobra.Command {
	var email, locale string
	command := &cobra.Command{
		Use:   "create-operator --email ADDRESS",
		Short: "Create a staff account, with the password read from standard input",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			storage, err := config.LoadStorage()
			if err != nil {
				return err
			}
			ctx := command.Context()
			return withDatabase(ctx, storage.DatabasePath, func(db *database.DB) error {
				password, err := readPassword(command)
				if err != nil {
					return fmt.Errorf("read password: %w", err)
				}
				accounts := auth.NewService(auth.Options{
					DB: db, Now: time.Now, Passwords: auth.PasswordHasher{Cost: auth.DefaultPasswordCost},
				})
				credentials := openapi.Credentials{Email: email, Password: password}
				if err := accounts.CreateOperator(ctx, credentials, openapi.Locale(locale)); err != nil {
					return err
				}
				_, err = fmt.Fprintln(command.OutOrStdout(), "Created operator", auth.NormalizeEmail(email))
				return err
			})
		},
	}
	command.Flags().StringVar(&email, "email", "", "the operator's e-mail address")
	command.Flags().StringVar(&locale, "locale", string(openapi.LocaleFr), "the language of their mail: fr or en")
	cobra.CheckErr(command.MarkFlagRequired("email"))
	return command
}

// readPassword prompts without echo on a terminal, and otherwise reads the first line of input.
func readPassword(command *cobra.Command) (string, error) {
	input := command.InOrStdin()
	if file, isFile := input.(*os.File); isFile && term.IsTerminal(int(file.Fd())) {
		command.PrintErr("Password: ")
		defer command.PrintErrln()
		return readFromTerminal(command.Context(), int(file.Fd()))
	}
	line, err := bufio.NewReader(io.LimitReader(input, maxPasswordInputBytes)).ReadString('\n')
	if err != nil && !errors.Is(err, io.EOF) {
		return "", err
	}
	return strings.TrimRight(line, "\r\n"), nil
}

// readFromTerminal restores the terminal's echo when Ctrl-C cancels ctx.
func readFromTerminal(ctx context.Context, descriptor int) (string, error) {
	state, err := term.GetState(descriptor)
	if err != nil {
		return "", err
	}
	var password []byte
	finished := make(chan error, 1)
	go func() {
		var readErr error
		password, readErr = term.ReadPassword(descriptor)
		finished <- readErr
	}()
	select {
	case err := <-finished:
		return string(password), err
	case <-ctx.Done():
		return "", errors.Join(ctx.Err(), term.Restore(descriptor, state))
	}
}
