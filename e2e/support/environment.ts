export const API_PORT = process.env.E2E_API_PORT ?? '8100';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8101';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Returns a zone in which it is now early evening, so that no test depends on when it runs. */
function getEveningTimeZone(): string {
  const hoursEast = ((18 - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in the name of an Etc zone is inverted.
  return `Etc/GMT${hoursEast > 0 ? '-' : '+'}${Math.abs(hoursEast)}`;
}

export const TIME_ZONE = getEveningTimeZone();

/** The tests use their own database beside the one that DATABASE_URL names. */
export function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432/moonstep');
  url.pathname += '_e2e';
  return url.href;
}
