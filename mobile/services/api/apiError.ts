import { AppError } from '../errors';

/**
 * `transient` may pass by itself and costs an attempt. `refused` is the server's definite no. `unauthorised` needs a
 * sign-in. `cancelled` was this device's own doing.
 */
type ApiFailure = 'transient' | 'refused' | 'unauthorised' | 'cancelled';

export class ApiError extends AppError {
  override name = 'ApiError';

  constructor(
    readonly failure: ApiFailure,
    message: string,
    readonly missingPhotoIds: string[] = [],
  ) {
    super(message);
  }
}

export function isFailure(error: unknown, failure: ApiFailure): error is ApiError {
  return error instanceof ApiError && error.failure === failure;
}

/** Our server said nothing, so the fault may lie with this device's connection. */
export class UnreachableError extends ApiError {
  constructor(message = "Can't reach server. Check your connection.") {
    super('transient', message);
  }
}
