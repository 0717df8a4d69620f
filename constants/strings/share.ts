export const SHARE_STRINGS = {
  share: 'مشاركة',
  priceAtStore: (price: string, storeName: string): string => `${price} في ${storeName}`,
  invitation: 'شاهد تاريخ سعره على لقطة:',
  failed: 'تعذّرت المشاركة',
} as const;
