/** A failure whose message is written for the auditor. */
export class AppError extends Error {
  override name = 'AppError';
}

export class StorageError extends AppError {
  override name = 'StorageError';

  constructor(cause: unknown) {
    super('This device’s storage didn’t respond. Free some space and try again.', { cause });
  }
}

/** For the `catch` of a call to the device's storage. */
export function storageFailed(cause: unknown): never {
  throw new StorageError(cause);
}

export function describeError(error: unknown): string {
  return error instanceof AppError ? error.message : 'Something went wrong. Your saved work is safe. Try again.';
}
