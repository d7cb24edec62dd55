export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8300);

/** A dev server listens on three ports: the API's, the Sage stand-in's and the mail sink's. */
export function getServerPort(workerIndex: number): number {
  return PREVIEW_PORT + 1 + workerIndex * 3;
}
