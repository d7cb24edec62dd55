export interface Address {
  address1: string;
  address2: string;
  city: string;
  state: string;
  zip: string;
  country: string;
}

function joinParts(separator: string, ...parts: string[]): string {
  return parts.filter(Boolean).join(separator);
}

export function formatStreet({ address1, address2 }: Address): string {
  return joinParts(', ', address1, address2);
}

export function formatCity({ city, state }: Pick<Address, 'city' | 'state'>): string {
  return joinParts(', ', city, state);
}

export function formatLocality(address: Address): string {
  return joinParts(' ', formatCity(address), address.zip);
}

/** Returns the address on one line, or an empty string when it has only a country. */
export function formatAddress(address: Address): string {
  const localAddress = joinParts(', ', formatStreet(address), formatLocality(address));
  return localAddress && joinParts(', ', localAddress, address.country);
}
