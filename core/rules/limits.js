export const LIMITS = {
  name: 120,
  shortText: 80,
  address: 300,
  notes: 2000,
  email: 254,
  keys: 99,
  assignedResidences: 500,
  amountDigits: 10,
  yearsAhead: 3,
  firstDay: '2000-01-01',
  batchItems: 1000,
  // Holds a full batch of the largest valid items.
  pushBytes: 24 * 1024 * 1024,
  bodyBytes: 64 * 1024,
  pageRows: 5000,
  requestsPerMinute: 12_000,
};
