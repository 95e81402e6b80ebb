/** A phone ends an app without asking it. */
export function warnBeforeClosing(_hasUnsavedWork: () => boolean): void {}
