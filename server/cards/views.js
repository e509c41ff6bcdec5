import { readdirSync, readFileSync } from 'node:fs';
import { Eta } from 'eta';

const FOLDER = new URL('views/', import.meta.url);

export const readView = (file) => readFileSync(new URL(file, FOLDER), 'utf8');

/** The templates in `views/`, each as `@name`, which spares a search for its file. `<%=` escapes what it writes. */
export const views = new Eta();
for (const file of readdirSync(FOLDER).filter((name) => name.endsWith('.eta'))) {
  views.loadTemplate(`@${file.replace('.eta', '')}`, readView(file));
}
