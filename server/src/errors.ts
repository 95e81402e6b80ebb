import { LIMITS, type ErrorReply } from '@site-audit/core';

/** A refusal over HTTP. Its message is a sentence for the auditor. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    reason: string,
    readonly extras: { missingPhotoIds?: string[]; retryAfterSeconds?: number } = {},
  ) {
    super(reason);
  }

  toReply(): ErrorReply {
    return { code: this.code, reason: this.message, missingPhotoIds: this.extras.missingPhotoIds };
  }
}

/** A mistake in a command, a setting or a file. The operator sees its message and no stack. */
export class OperatorError extends Error {
  override name = 'OperatorError';

  static listing(heading: string, lines: string[]): OperatorError {
    return new OperatorError([heading, ...lines].join('\n  '));
  }
}

export const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

const sizeOf = (bytes: number) => (bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`);

/** Every refusal that the API can give. */
export const refusals = {
  invalidRequest: (detail: string) => new ApiError(400, 'invalid_request', `The request is not valid: ${detail}`),
  wrongCredentials: () => new ApiError(401, 'wrong_credentials', 'The organisation code, e-mail or password is wrong.'),
  signInNeeded: () => new ApiError(401, 'sign_in_needed', 'Your session has ended. Sign in again.'),
  notYours: (what: 'audit' | 'photo' | 'action') =>
    new ApiError(403, 'not_yours', `This ${what} belongs to someone else.`),
  notFound: (what: string) => new ApiError(404, 'not_found', `There is no such ${what}.`),
  templateRetired: (reason: string) =>
    new ApiError(409, 'template_retired', `This version of the checklist has been retired: ${reason}`),
  idInUse: (what: 'photo' | 'action') =>
    new ApiError(409, 'id_in_use', `This ${what} is already stored with another audit.`),
  alreadyEmailed: () =>
    new ApiError(409, 'already_emailed', 'This action’s e-mail has gone to another assignee. Raise a new action.'),
  bodyTooLarge: (limit: number) =>
    new ApiError(413, 'body_too_large', `The request is too large. The limit is ${sizeOf(limit)}.`),
  photoTooLarge: () => new ApiError(413, 'photo_too_large', `A photo can be up to ${sizeOf(LIMITS.photoBytes)}.`),
  wrongContentType: () =>
    new ApiError(415, 'wrong_content_type', 'Send photos as multipart/form-data and all else as application/json.'),
  notAJpeg: () => new ApiError(422, 'not_a_jpeg', 'The photo is not a whole JPEG image.'),
  unknownTemplate: () => new ApiError(422, 'unknown_template', 'The server does not have this checklist version.'),
  unknownSubject: () => new ApiError(422, 'unknown_subject', 'The server does not have the subject of this audit.'),
  invalidAnswers: (reason: string) => new ApiError(422, 'invalid_answers', reason),
  missingPhotos: (missingPhotoIds: string[]) =>
    new ApiError(422, 'missing_photos', 'Some photos have not reached the server yet.', { missingPhotoIds }),
  auditNotStored: () => new ApiError(422, 'audit_not_stored', 'The audit of this action has not reached the server.'),
  unknownQuestion: () => new ApiError(422, 'unknown_question', 'The linked question is not in this audit’s checklist.'),
  unknownAssignee: () => new ApiError(422, 'unknown_assignee', 'The server does not know this assignee.'),
  tooManySignIns: (minutes: number) =>
    new ApiError(429, 'too_many_sign_ins', `Too many failed sign-ins. Try again in ${minutes} minutes.`, {
      retryAfterSeconds: minutes * 60,
    }),
  serverFault: () => new ApiError(500, 'server_fault', 'The server had a problem. Try again later.'),
  databaseDown: () => new ApiError(503, 'database_down', 'The server can’t reach its database. Try again later.'),
};
