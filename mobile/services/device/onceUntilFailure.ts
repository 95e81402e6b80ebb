/** Shares one run of `start` among all callers, and forgets a run that failed. */
export function onceUntilFailure<Result>(start: () => Promise<Result>): () => Promise<Result> {
  let shared: Promise<Result> | undefined;
  return () =>
    (shared ??= start().catch((error: unknown) => {
      shared = undefined;
      throw error;
    }));
}
