import { useTranslation } from 'react-i18next';
import { dayName } from '@karibu/rules/spoken-time.js';
import { languageOf } from '@/lib/words';

export const useDayName = (day) => dayName(day, languageOf(useTranslation().t));
