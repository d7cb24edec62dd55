import Big from 'big.js';

/** The app's one rounding function: half away from zero. */
export function roundDecimal(value: Big.BigSource, decimalPlaces = 2): string {
  return Big(value).round(decimalPlaces, Big.roundHalfUp).toFixed(decimalPlaces);
}

export function sumDecimals(values: Big.BigSource[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), Big(0));
}

export function takePercent(amount: Big.BigSource, percent: Big.BigSource): Big {
  return Big(amount).times(percent).times('0.01');
}

export function calculateExtension(qty: string, unitPrice: string): string {
  return roundDecimal(Big(qty).times(unitPrice));
}

export function negateAmount(amount: string): string {
  return Big(0).minus(amount).toFixed(2);
}
