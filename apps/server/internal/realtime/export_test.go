package realtime

import ()

var DisconnectUnauthorizedSockets = (*Hub).disconnectUnauthorizedSockets
