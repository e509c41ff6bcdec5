export const KIND_ICONS = {
  cash: 'cash-outline',
  mobile_money: 'phone-portrait-outline',
  item: 'gift-outline',
  pledge: 'hourglass-outline',
};

export const kindInWords = (kind, t) => t(`contributions.kinds.${kind}`);
