import { readPhone } from '@karibu/rules/phone.js';
import { typedGuestSchema } from '@karibu/rules/schemas.js';

function whySkipped(read, usable, listedPhones) {
  if (read.length === 0) return 'contacts.noNumber';
  if (usable.length === 0) return read[0].error;
  return usable.every(({ phone }) => listedPhones.has(phone)) ? 'rules.fields.alreadyListed' : null;
}

/**
 * What a contact can become on a list that has `listedPhones` → `{id, name, phone, numbers, skipped, isComplete}`.
 * `numbers` are its different real ones, each `{label, phone, isListed}`. If none can be added, `skipped` is a phrase that says why.
 * `isComplete` is false while the host has a name to give or a number to choose.
 */
export function contactChoice({ id, name, numbers }, listedPhones, phoneOptions) {
  const read = numbers.map(({ label, text }) => ({ label, ...readPhone(text, phoneOptions) }));
  const usable = read.filter(({ phone }, index) => phone && read.findIndex((other) => other.phone === phone) === index);
  // Android names a nameless contact after its number.
  const ownName = /\p{L}/u.test(name) ? name.trim() : '';
  return {
    id,
    name: ownName,
    phone: usable[0]?.phone,
    numbers: usable.map((number) => ({ ...number, isListed: listedPhones.has(number.phone) })),
    skipped: whySkipped(read, usable, listedPhones),
    isComplete: usable.length === 1 && typedGuestSchema.shape.name.safeParse(ownName).success,
  };
}
