import { phrase } from '../../rules/phrase.js';
import { Refusal } from '../refusal.js';
import { sha256 } from '../secrets.js';

// One address has only half of a phone's codes, so a stranger cannot use them all up.
const PHONE_LIMITS = [
  ['phoneHereHour', 5],
  ['phoneDay', 20],
  ['phoneHereDay', 10],
];

// Anyone can use these up, so they do not apply to the server's owners or to members of a team.
const SHARED_CEILINGS = [
  ['addressHour', 60],
  ['everyoneDay', 1000],
];

const RECENT_COUNTS = `
  select count(*) filter (where phone_hash = $1 and address = $2 and at > clock() - interval '1 hour')::int
      as phone_here_hour,
    count(*) filter (where phone_hash = $1 and address = $2)::int as phone_here_day,
    count(*) filter (where phone_hash = $1)::int as phone_day,
    count(*) filter (where address = $2 and at > clock() - interval '1 hour')::int as address_hour,
    count(phone_hash) filter (where $3)::int as everyone_day
  from code_requests where at > clock() - interval '1 day'`;

const IS_MEMBER = `
  select exists (select from users u join members m on m.user_id = u.id where u.phone = $1 and m.status = 'active')`;

const IS_KNOWN = `
  select $1 = any ($2) or exists (select from users where phone = $1) or exists (
    select from members m join events e on e.id = m.event_id
    where m.phone = $1 and m.status <> 'removed' and e.deleted_at is null and may_send(e, $2)
  )`;

/** Counts a request for a code against the limits → its id. Codes cost money, so strangers get none. */
export async function admitCodeRequest(db, { smsOwners, practice }, { phone, address }) {
  const phoneHash = sha256(phone);
  const { id, isKnown } = await db.transaction(async (tx) => {
    await tx.run("select pg_advisory_xact_lock(hashtextextended('karibu code requests', 0))");
    const counts = await tx.row(RECENT_COUNTS, [phoneHash, address, !practice && !smsOwners]);
    const isNeeded = smsOwners?.includes(phone) || (await tx.value(IS_MEMBER, [phone]));
    const limits = isNeeded ? PHONE_LIMITS : [...PHONE_LIMITS, ...SHARED_CEILINGS];
    const [reached, most] = limits.find(([name, limit]) => counts[name] >= limit) ?? [];
    if (reached) throw new Refusal(429, 'too_often', phrase(`server.accounts.tooOften.${reached}`, { most }));

    const isKnown = !smsOwners || (await tx.value(IS_KNOWN, [phone, smsOwners]));
    const id = await tx.value('insert into code_requests (phone_hash, address) values ($1, $2) returning id', [
      isKnown ? phoneHash : null,
      address,
    ]);
    return { id, isKnown };
  });
  if (isKnown) return id;
  throw new Refusal(403, 'not_on_a_team', 'server.accounts.notOnATeam');
}

/** A code that never left must not lock its phone out once the gateway is back. */
export const forgiveCodeRequest = (db, id) => db.run('update code_requests set phone_hash = null where id = $1', [id]);
