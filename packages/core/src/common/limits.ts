const MB = 1024 * 1024;

export const LIMITS = {
  photoBytes: 25 * MB,
  photoPixels: 100_000_000,
  importBytes: 200 * MB,
  importDives: 20_000,
  xmlDepth: 64,
  requestBytes: MB,
  syncRequestBytes: 10 * MB,
  textLength: 10_000,
  nameLength: 200,
  bookingPeople: 50,
} as const;
