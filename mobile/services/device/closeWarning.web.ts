/** Has the browser ask before the tab closes or reloads, until a later call replaces the test. */
export function warnBeforeClosing(hasUnsavedWork: () => boolean): void {
  window.onbeforeunload = (event) => {
    if (hasUnsavedWork()) event.preventDefault();
  };
}
