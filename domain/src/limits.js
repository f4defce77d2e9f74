export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  requestsPerMinute: 1200,
  wrongSecrets: 5,
  codesPerHour: 5,
  jsonMegabytes: 1,
  bulkItems: 1000,
  pageSize: 200,
  importMegabytes: 20,
  importRows: 100000,
  prescriptionImages: 5,
  prescriptionMegabytes: 15,
  prescriptionMegapixels: 60,
  cartLines: 200,
  quantity: 99999,
  messageLength: 4000,
  analyticsDays: 1100,
  socketsPerPerson: 10,
  socketFrameBytes: 16 * 1024,
};
