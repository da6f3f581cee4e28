package homes

import (
	"context"
	"encoding/json"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"voisol/internal/apperror"
	"voisol/internal/openapi"
)

// MaxGroupNameLength is the longest group name, in characters.
const MaxGroupNameLength = 60

type groupRow struct {
	Group

	HomeCount int
}

// ListGroups returns every group, ordered by name.
func (s *Service) ListGroups(ctx context.Context) ([]openapi.Group, error) {
	var rows []groupRow
	err := selectGroups(s.db.Read(ctx)).Order("normalized_name").Scan(&rows).Error
	groups := make([]openapi.Group, len(rows))
	for index, row := range rows {
		groups[index] = row.toGroup()
	}
	return groups, err
}

// CreateGroup stores an empty group.
func (s *Service) CreateGroup(ctx context.Context, name string) (openapi.Group, error) {
	var row groupRow
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		row.Group, err = InsertGroup(tx, name, s.now())
		return err
	})
	return row.toGroup(), err
}

// RenameGroup changes the name of a group.
func (s *Service) RenameGroup(ctx context.Context, id, name string) (openapi.Group, error) {
	return s.modifyGroup(ctx, id, func(tx *gorm.DB, group Group) error {
		if err := applyGroupName(tx, &group, name); err != nil {
			return err
		}
		return tx.Save(&group).Error
	})
}

// DeleteGroup deletes a group. The foreign key leaves its homes ungrouped.
func (s *Service) DeleteGroup(ctx context.Context, id string) error {
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		group, err := FindGroup(tx, id)
		if err != nil {
			return err
		}
		return tx.Delete(&group).Error
	})
}

// AssignHomes makes homeIDs the group's members. Archived members stay, since staff do not see them in the list.
func (s *Service) AssignHomes(ctx context.Context, id string, homeIDs []string) (openapi.Group, error) {
	// One JSON parameter avoids SQLite's limit on the number of bound values.
	encodedIDs, err := json.Marshal(homeIDs)
	if err != nil {
		return openapi.Group{}, err
	}
	return s.modifyGroup(ctx, id, func(tx *gorm.DB, _ Group) error {
		var unknownCount int64
		err := tx.Raw("SELECT count(*) FROM json_each(?) WHERE value NOT IN (SELECT id FROM homes)", string(encodedIDs)).
			Scan(&unknownCount).Error
		if err != nil {
			return err
		}
		if unknownCount > 0 {
			return apperror.FieldErrors{"homeIds": apperror.FieldNotFound}.Err()
		}
		err = tx.Model(&Home{}).Where("group_id = ? AND archived_at IS NULL", id).Update("group_id", nil).Error
		if err != nil {
			return err
		}
		return tx.Model(&Home{}).Where("id IN (SELECT value FROM json_each(?))", string(encodedIDs)).
			Update("group_id", id).Error
	})
}

func (s *Service) modifyGroup(ctx context.Context, id string, modify func(*gorm.DB, Group) error) (openapi.Group, error) {
	var row groupRow
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		group, err := FindGroup(tx, id)
		if err != nil {
			return err
		}
		if err := modify(tx, group); err != nil {
			return err
		}
		return selectGroups(tx).Where("id = ?", id).Scan(&row).Error
	})
	return row.toGroup(), err
}

// InsertGroup validates name and stores a new group in tx.
func InsertGroup(tx *gorm.DB, name string, now time.Time) (Group, error) {
	group := Group{ID: uuid.NewString(), CreatedAt: now.Unix()}
	if err := applyGroupName(tx, &group, name); err != nil {
		return Group{}, err
	}
	return group, tx.Create(&group).Error
}

func applyGroupName(tx *gorm.DB, group *Group, name string) error {
	group.Name = strings.TrimSpace(name)
	group.NormalizedName = NormalizeGroupName(name)
	fields := apperror.FieldErrors{}
	fields.CheckText("name", group.Name, MaxGroupNameLength)
	if err := fields.Err(); err != nil {
		return err
	}

	var duplicateCount int64
	err := tx.Model(&Group{}).Where("normalized_name = ? AND id <> ?", group.NormalizedName, group.ID).
		Count(&duplicateCount).Error
	if duplicateCount > 0 {
		return apperror.New(apperror.Conflict, "a group named %q already exists", group.Name).
			WithField("name", apperror.FieldDuplicate)
	}
	return err
}

func selectGroups(tx *gorm.DB) *gorm.DB {
	return tx.Model(&Group{}).
		Select("*, (SELECT count(*) FROM homes WHERE group_id = home_groups.id AND archived_at IS NULL) AS home_count")
}

func (r groupRow) toGroup() openapi.Group {
	return openapi.Group{ID: r.ID, Name: r.Name, CreatedAt: time.Unix(r.CreatedAt, 0).UTC(), HomeCount: r.HomeCount}
}
