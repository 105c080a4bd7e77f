export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBodyBytes: 16 * MEGABYTE,
  pushWrites: 500,
  officePutRecords: 5000,
  templateFields: 1000,
  journeyPoints: 100000,
  photoBytes: 25 * MEGABYTE,
  videoBytes: 100 * MEGABYTE,
  documentBytes: 200 * MEGABYTE,
  wrongPasswords: 10,
  wrongPasswordWindowMs: 15 * 60 * 1000,
  photosPerField: 10,
  photoLongEdge: 2000,
  jpegQuality: 0.7,
  videoSeconds: 60,
  messageCharacters: 2000,
};
