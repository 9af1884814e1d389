export const SERVER_PORT = process.env.E2E_SERVER_PORT ?? '8090';
export const PREVIEW_PORT = process.env.E2E_METRO_PORT ?? '8091';
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
