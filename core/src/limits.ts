const MEGABYTE = 1024 * 1024;

/** Lengths count code points. */
export const LIMITS = {
  idLength: 200,
  textAnswerLength: 2000,
  captionLength: 500,
  actionTitleLength: 120,
  actionDescriptionLength: 2000,
  photosPerQuestion: 20,
  photoLongEdge: 2048,
  photoJpegQuality: 0.7,
  photoBytes: 10 * MEGABYTE,
  jsonBodyBytes: 25 * MEGABYTE,
  questionsPerTemplate: 5000,
  scoreMagnitude: 1_000_000,
  scoreDecimals: 6,
  lowStorageBytes: 200 * MEGABYTE,
  syncAttempts: 10,
} as const;
