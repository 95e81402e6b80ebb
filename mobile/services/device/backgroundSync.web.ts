// A closed tab runs nothing, and an open one syncs by itself.

export function defineBackgroundSync(_run: (signal: AbortSignal) => Promise<void>): void {}

export async function scheduleBackgroundSync(): Promise<void> {}
