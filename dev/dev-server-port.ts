export const DEFAULT_SERVER_PORT = '8080';
