import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

/** The templates in `views/`. They escape whatever is written with `<%=`. */
export const views = new Eta({ views: fileURLToPath(new URL('views', import.meta.url)), cache: true });
