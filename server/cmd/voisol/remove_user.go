package main

import (
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"voisol/internal/auth"
	"voisol/internal/database"
	"voisol/internal/tenancy"
)

func newRemoveUserCommand() *cobra.Command {
	var email string
	command := &cobra.Command{
		Use:   "remove-user --email ADDRESS",
		Short: "Delete a staff or tenant account; the home's readings stay",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			ctx := command.Context()
			return withExistingDatabase(ctx, func(db *database.DB) error {
				user, found, err := auth.FindUserByEmail(db.Read(ctx), email)
				if err != nil {
					return err
				}
				if !found {
					return fmt.Errorf("no account has email %q", email)
				}
				tenancies := tenancy.NewService(tenancy.Options{DB: db, Now: time.Now})
				if err := tenancies.DeleteAccount(ctx, user.ID); err != nil {
					return err
				}
				_, err = fmt.Fprintln(command.OutOrStdout(), "Removed", user.Role, user.Email)
				return err
			})
		},
	}
	command.Flags().StringVar(&email, "email", "", "the account's e-mail address")
	cobra.CheckErr(command.MarkFlagRequired("email"))
	return command
}
