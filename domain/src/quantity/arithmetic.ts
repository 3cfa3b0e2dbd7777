// Quantities have two decimals. All arithmetic on them is in whole hundredths.

export const toHundredths = (quantity: number): number =>
  Math.round(quantity * 100);

export const hasTwoDecimalsAtMost = (quantity: number): boolean =>
  toHundredths(quantity) / 100 === quantity;

export const sumQuantities = (quantities: readonly number[]): number =>
  quantities.reduce((sum, quantity) => sum + toHundredths(quantity), 0) / 100;
