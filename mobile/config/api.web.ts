/** The server that serves the web build is also its API. */
export function readApiUrl(): string {
  return window.location.origin;
}
