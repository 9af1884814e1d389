package api

import "github.com/mossbit/mossbit/apps/server/internal/openapi"

// pendingOperations lets Handlers compile until every operation has a handler.
// Its methods are nested deeply, so that any real handler takes precedence.
type (
	pendingOperations struct{ pendingLevel1 }
	pendingLevel1     struct{ pendingLevel2 }
	pendingLevel2     struct{ openapi.StrictServerInterface }
)
