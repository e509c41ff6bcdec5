// One file for each feature and language. A feature's screens are translated by adding its two files here.
import enAccount from './en/account.json';
import enCommon from './en/common.json';
import enDoor from './en/door.json';
import enEvents from './en/events.json';
import enRefusals from './en/refusals.json';
import swAccount from './sw/account.json';
import swCommon from './sw/common.json';
import swDoor from './sw/door.json';
import swEvents from './sw/events.json';
import swRefusals from './sw/refusals.json';

export const CATALOGUES = {
  en: { account: enAccount, common: enCommon, door: enDoor, events: enEvents, refusals: enRefusals },
  sw: { account: swAccount, common: swCommon, door: swDoor, events: swEvents, refusals: swRefusals },
};
