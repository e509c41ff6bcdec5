/** How each kind of contribution is shown. */
export const KINDS = {
  cash: { label: 'Cash', icon: 'cash-outline' },
  mobile_money: { label: 'Mobile money', icon: 'phone-portrait-outline' },
  item: { label: 'Item', icon: 'gift-outline' },
  pledge: { label: 'Pledge', icon: 'hourglass-outline' },
};
