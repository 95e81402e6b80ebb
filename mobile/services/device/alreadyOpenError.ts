export class AlreadyOpenError extends Error {
  override name = 'AlreadyOpenError';

  constructor() {
    super('Site Audit is already open in another tab. Close that tab, then try again.');
  }
}
