package server

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func provisionAccount(*gorm.DB, uuid.UUID, time.Time) error { return nil }
