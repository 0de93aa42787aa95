package httpapi

// toNullable maps the zero value, which means "none" in the domain, to JSON null.
func toNullable[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// fromOptional maps an absent parameter to the zero value.
func fromOptional[T any](value *T) T {
	if value == nil {
		var zero T
		return zero
	}
	return *value
}

// mapSlice converts each element. Its result is never nil, so that JSON has [] and not null.
func mapSlice[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}

// toList maps a nil slice to JSON [].
func toList[T any](values []T) []T {
	if values == nil {
		return []T{}
	}
	return values
}
