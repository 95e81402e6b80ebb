/** A page can't open the browser's settings. */
export async function openSystemSettings(): Promise<boolean> {
  return false;
}
