import { formatPhone } from '@karibu/rules/phone.js';

export const phoneWords = ({ phone }, t) => (phone === null ? t('guests.filters.names.no_phone') : formatPhone(phone));
