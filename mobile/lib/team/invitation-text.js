import { formatPhone } from '@karibu/rules/phone.js';
import { SERVER_URL } from '@/config/server';
import { TRANSLATORS } from '@/lib/language/translators';

/** What a host passes on to someone they have invited to the team, in the event's language. */
export const invitationText = ({ title, language }, { role, phone }) =>
  TRANSLATORS[language].t(`events.invitation.shared.${role}`, {
    title,
    address: `${SERVER_URL}/app/`,
    phone: formatPhone(phone),
  });
