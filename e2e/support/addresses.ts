// These differ from the ports of `npm run dev`.
export const SERVER_PORT = '8090';
export const PREVIEW_PORT = '8091';
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
