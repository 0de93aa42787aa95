package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// describeParseError names the variable where the env package names the struct field.
func describeParseError(err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	var errs []error
	for _, fieldErr := range aggregate.Errors {
		if parseErr, ok := errors.AsType[env.ParseError](fieldErr); ok {
			variable := findVariableName(reflect.TypeFor[Config](), parseErr.Name)
			fieldErr = fmt.Errorf("%s is invalid: %w", variable, parseErr.Err)
		}
		errs = append(errs, fieldErr)
	}
	return errors.Join(errs...)
}

func findVariableName(structType reflect.Type, fieldName string) string {
	for field := range structType.Fields() {
		variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		if variable != "" && field.Name == fieldName {
			return variable
		}
		if variable == "" && field.Type.Kind() == reflect.Struct {
			if nested := findVariableName(field.Type, fieldName); nested != "" {
				return nested
			}
		}
	}
	return ""
}
