package rollup

// Scope selects homes. The zero value selects the whole scheme, archived homes included.
type Scope struct {
	HomeKey    int64
	GroupID    string
	HasStorage *bool
}

// buildCondition returns an SQL condition on the homes table and its arguments.
func (s Scope) buildCondition() (string, []any) {
	condition := "TRUE"
	var args []any
	if s.HomeKey != 0 {
		condition += " AND homes.key = +?"
		args = append(args, s.HomeKey)
	}
	if s.GroupID != "" {
		condition += " AND homes.group_id = +?"
		args = append(args, s.GroupID)
	}
	if s.HasStorage != nil {
		condition += " AND homes.has_storage = +?"
		args = append(args, *s.HasStorage)
	}
	return condition, args
}
