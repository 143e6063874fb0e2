const DEFAULT_PORT = 8090;
const MAX_PORT = 65535;

function parsePort(value: string | undefined): number {
  const port = value ? Number(value) : DEFAULT_PORT;
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(
      `PORT must be an integer from 1 to ${MAX_PORT}; received "${value}".`,
    );
  }
  return port;
}

export const PREVIEW_HOST = '127.0.0.1';
export const PREVIEW_PORT = parsePort(process.env.PORT);
export const PREVIEW_URL = `http://${PREVIEW_HOST}:${PREVIEW_PORT}`;
