package database

import (
	"database/sql/driver"
	"encoding/json"

	"github.com/jackc/pgx/v5/pgtype"
)

// MapToArray returns an array parameter for a raw statement, with one element for each of rows.
// GORM would expand a slice into a list of parameters.
func MapToArray[Row, Element any](rows []Row, getElement func(Row) Element) pgtype.Array[Element] {
	elements := make([]Element, len(rows))
	for i, row := range rows {
		elements[i] = getElement(row)
	}
	dimension := pgtype.ArrayDimension{Length: int32(len(rows)), LowerBound: 1}
	return pgtype.Array[Element]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}

// ToJSON returns a JSON parameter for a raw statement.
func ToJSON(value any) driver.Valuer {
	return jsonParameter{value}
}

type jsonParameter struct {
	value any
}

func (p jsonParameter) Value() (driver.Value, error) {
	return json.Marshal(p.value)
}
