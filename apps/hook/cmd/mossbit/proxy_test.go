//go:build linux

// Only on Linux does SSL_CERT_FILE replace the system's trust store.

package main

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"encoding/pem"
	"io"
	"log"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

// proxiedHost never resolves, so it can be reached only through the proxy.
const proxiedHost = "mossbit.invalid"

func createPrivateCertificate(t *testing.T) tls.Certificate {
	t.Helper()
	publicKey, privateKey, err := ed25519.GenerateKey(rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{DNSNames: []string{proxiedHost}, NotAfter: time.Now().Add(time.Hour), IsCA: true, BasicConstraintsValid: true}
	certificate, err := x509.CreateCertificate(rand.Reader, template, template, publicKey, privateKey)
	require.NoError(t, err)
	return tls.Certificate{Certificate: [][]byte{certificate}, PrivateKey: privateKey}
}

// createTunnelHandler answers every CONNECT request with a tunnel to address.
func createTunnelHandler(address string) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		upstream, err := new(net.Dialer).DialContext(request.Context(), "tcp", address)
		if err != nil {
			return
		}
		defer upstream.Close()
		client, _, err := http.NewResponseController(writer).Hijack()
		if err != nil {
			return
		}
		defer client.Close()
		_, _ = io.WriteString(client, "HTTP/1.1 200 OK\r\n\r\n")
		go func() { _, _ = io.Copy(client, upstream) }()
		_, _ = io.Copy(upstream, client)
	}
}

// createComputerBehindProxy returns a computer with 3 spooled events, and the path of its proxy's CA certificate.
func createComputerBehindProxy(t *testing.T) (c *computer, certificatePath string) {
	t.Helper()
	c = createPairedComputer(t)
	certificate := createPrivateCertificate(t)
	interceptor := httptest.NewUnstartedServer(c.server)
	interceptor.TLS = &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS13}
	interceptor.Config.ErrorLog = log.New(io.Discard, "", 0)
	interceptor.StartTLS()
	t.Cleanup(interceptor.Close)
	proxy := httptest.NewServer(createTunnelHandler(interceptor.Listener.Addr().String()))
	t.Cleanup(proxy.Close)

	c.environment = append(c.environment,
		"HTTPS_PROXY="+proxy.URL, "MOSSBIT_SERVER_URL=https://"+proxiedHost, "MOSSBIT_DEVICE_TOKEN="+c.server.listDeviceTokens()[0])
	c.spoolEvents(3, time.Now())
	certificatePEM := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate.Certificate[0]})
	return c, testutil.WriteFile(t, c.home+"/ca.pem", string(certificatePEM))
}

func TestUntrustedProxyCAKeepsTheSpoolAndIsNamedByStatus(t *testing.T) {
	c, _ := createComputerBehindProxy(t)

	assert.Equal(t, 1, c.runMossbit("flush").exitCode)

	assert.Equal(t, 3, c.countSpooledEvents())
	assert.Regexp(t, `Last error .*certificate signed by unknown authority.*\n.*add its CA certificate`, c.runMossbit("status").stdout)
}

func TestEventsArriveThroughAProxyWhoseCAIsTrusted(t *testing.T) {
	c, certificatePath := createComputerBehindProxy(t)
	c.runMossbit("flush")

	c.environment = append(c.environment, "SSL_CERT_FILE="+certificatePath)

	assert.Len(t, c.flushEvents(), 3)
}
