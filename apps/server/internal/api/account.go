package api

import (
	"context"
	"io"
	"net/http"

	"github.com/mossbit/mossbit/apps/server/internal/account"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

type AccountHandler struct {
	Accounts *account.Service
}

func (h AccountHandler) DeleteAccount(ctx context.Context, _ openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	return openapi.DeleteAccount204Response{}, h.Accounts.Delete(ctx, getUser(ctx).ID)
}

func (h AccountHandler) ExportAccount(ctx context.Context, _ openapi.ExportAccountRequestObject) (openapi.ExportAccountResponseObject, error) {
	return streamedExport(func(body io.Writer) error { return h.Accounts.Export(ctx, getUser(ctx).ID, body) }), nil
}

// streamedExport replaces the generated response type, which would hold the whole export in memory.
type streamedExport func(body io.Writer) error

func (writeBody streamedExport) VisitExportAccountResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/json")
	writer.Header().Set("Cache-Control", "no-store")
	return writeBody(writer)
}
