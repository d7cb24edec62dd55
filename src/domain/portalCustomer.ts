/** Returns the customer of a portal user who has exactly one, and so never has to choose. */
export function findSoleCustomerId(user: {
  role: string;
  allowedCustomerIds: string[] | null;
}): string | undefined {
  const { role, allowedCustomerIds } = user;
  return role === 'portal' && allowedCustomerIds?.length === 1 ? allowedCustomerIds[0] : undefined;
}
