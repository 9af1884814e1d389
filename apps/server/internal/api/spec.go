package api

import (
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// specRoutes maps a method and a Gin path, such as "GET /days/:date", to its operation.
type specRoutes map[string]*routers.Route

// operationCheck refuses a request, before its handler runs, by returning an error.
type operationCheck func(c *gin.Context, route *routers.Route) error

var loadSpec = sync.OnceValues(func() (specRoutes, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	routes := specRoutes{}
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			routes[method+" "+toGinPath.Replace(path)] = &routers.Route{
				Spec: spec, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return routes, nil
})

// newMiddleware runs checks in order, and stops at the first error.
func (s specRoutes) newMiddleware(checks ...operationCheck) gin.HandlerFunc {
	return func(c *gin.Context) {
		route := s[getRouteKey(c)]
		for _, check := range checks {
			if err := check(c, route); err != nil {
				AbortWithError(c, err)
				return
			}
		}
	}
}

func getRouteKey(c *gin.Context) string {
	return c.Request.Method + " " + c.FullPath()
}
