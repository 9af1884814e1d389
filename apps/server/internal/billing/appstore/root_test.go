package appstore

import (
	"crypto/sha256"
	"encoding/pem"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEmbeddedRootIsAppleRootCAG3(t *testing.T) {
	block, remainder := pem.Decode([]byte(appleRootCertificate))

	assert.Equal(t, "63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179", fmt.Sprintf("%X", sha256.Sum256(block.Bytes)))
	assert.Empty(t, remainder)
}
