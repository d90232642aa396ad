/** The product's stated limits. Amounts are cents, sizes are bytes. */
export const LIMITS = {
  lines: 500,
  evidencePerDocument: 200,
  amount: 99_999_999_999,
  quantityDecimals: 6,
  rateDecimals: 4,
  name: 200,
  note: 10_000,
  termsDays: 3650,
  marks: 500,
  imagePixels: 50_000_000,
  imageBytes: 40 * 1024 * 1024,
  videoBytes: 45 * 1024 * 1024,
};
