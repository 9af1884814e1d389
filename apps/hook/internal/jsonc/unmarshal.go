package jsonc

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"
)

// Unmarshal parses content and decodes it into target. A repeated member, or one that target
// lacks, is an error, so that no setting is silently ignored.
func Unmarshal(content []byte, target any) error {
	document, err := Parse(content)
	if err != nil {
		return err
	}
	memberNames := document.Root().MemberNames()
	for index, name := range memberNames {
		// encoding/json matches field names without case.
		if slices.ContainsFunc(memberNames[:index], func(earlierName string) bool { return strings.EqualFold(earlierName, name) }) {
			return fmt.Errorf("line %d: duplicate field %q", document.Root().Member(name).Line(), name)
		}
	}

	document.value.Standardize()
	decoder := json.NewDecoder(bytes.NewReader(document.value.Pack()))
	decoder.DisallowUnknownFields()
	err = decoder.Decode(target)
	if typeErr, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError {
		return fmt.Errorf("unexpected %s in field %q", typeErr.Value, typeErr.Field)
	}
	return err
}
