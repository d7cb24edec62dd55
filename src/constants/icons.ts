export const TYPE_ICONS = {
  order: 'cart-outline',
  quote: 'pricetag-outline',
  invoice: 'document-text-outline',
  creditMemo: 'return-down-back-outline',
} as const;
