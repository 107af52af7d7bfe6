package workspace

import (
	"slices"
	"time"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
)

// getAliasField returns the key of alias in FieldTimes. Each alias is a field of its own.
func getAliasField(alias string) string {
	return fieldAliases + "." + normalizeName(alias)
}

// applyNames applies the aliases and the name of patch.
func applyNames(entity *model.Entity, patch openapi.EntityPatch, writer model.FieldWriter) error {
	aliases, err := mergeAliases(*entity, patch, writer)
	if err != nil {
		return err
	}
	name, err := record.CleanOptionalLine(fieldName, patch.Name)
	if err != nil {
		return err
	}
	if name != nil {
		// The name that loses, stored or edited, becomes an alias unless a later edit removed that alias.
		losingName := entity.Name
		if !model.SetField(writer, fieldName, &entity.Name, name) {
			losingName = *name
		}
		if writer.ClaimField(getAliasField(losingName)) {
			aliases = append(aliases, losingName)
		}
	}
	entity.Aliases = nil
	addAliases(entity, aliases...)
	return nil
}

// getBaseAliases returns the aliases that patch may remove. Without BaseAliases those are the stored ones,
// unless patch is older than a rename, or than the edit time that version 1.0.0 stored for the whole list.
func getBaseAliases(entity model.Entity, patch openapi.EntityPatch, editTime time.Time) []string {
	switch {
	case patch.BaseAliases != nil:
		return *patch.BaseAliases
	case editTime.UnixMilli() < max(entity.FieldTimes[fieldName], entity.FieldTimes[fieldAliases]):
		return nil
	default:
		return entity.Aliases
	}
}

// mergeAliases returns the aliases of entity with the removals and additions that lead from the base of patch to patch.Aliases.
func mergeAliases(entity model.Entity, patch openapi.EntityPatch, writer model.FieldWriter) ([]string, error) {
	if patch.Aliases == nil {
		return entity.Aliases, nil
	}
	base, edited := getBaseAliases(entity, patch, writer.EditTime), *patch.Aliases
	merged := slices.Clone(entity.Aliases)
	for _, alias := range base {
		if field := getAliasField(alias); !slices.Contains(edited, alias) && writer.ClaimField(field) {
			merged = slices.DeleteFunc(merged, func(other string) bool { return getAliasField(other) == field })
		}
	}
	for _, alias := range edited {
		cleaned, err := record.CleanLine(fieldAliases, alias)
		if err != nil {
			return nil, err
		}
		if !slices.Contains(base, alias) && writer.ClaimField(getAliasField(alias)) {
			merged = append(merged, cleaned)
		}
	}
	return merged, nil
}
