package workspace

import (
	"slices"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
)

// getAliasField returns the key of alias in FieldTimes. Each alias is a field of its own.
func getAliasField(alias string) string {
	return "aliases." + normalizeName(alias)
}

// applyNames applies the aliases and the name of patch.
func applyNames(entity *model.Entity, patch openapi.EntityPatch, writer model.FieldWriter) error {
	aliases, err := mergeAliases(entity.Aliases, patch, writer)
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

// mergeAliases returns stored with the removals and additions that lead from patch.BaseAliases to patch.Aliases.
func mergeAliases(stored []string, patch openapi.EntityPatch, writer model.FieldWriter) ([]string, error) {
	if patch.Aliases == nil {
		return stored, nil
	}
	base, edited := stored, *patch.Aliases
	if patch.BaseAliases != nil {
		base = *patch.BaseAliases
	}
	merged := slices.Clone(stored)
	for _, alias := range base {
		if field := getAliasField(alias); !slices.Contains(edited, alias) && writer.ClaimField(field) {
			merged = slices.DeleteFunc(merged, func(other string) bool { return getAliasField(other) == field })
		}
	}
	for _, alias := range edited {
		cleaned, err := record.CleanLine("aliases", alias)
		if err != nil {
			return nil, err
		}
		if !slices.Contains(base, alias) && writer.ClaimField(getAliasField(alias)) {
			merged = append(merged, cleaned)
		}
	}
	return merged, nil
}
