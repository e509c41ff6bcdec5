// No browser that the tests drive is as old as Safari 15.0, so its limits are put to the build and to Chromium.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { parse } from 'acorn';
import { simple as visit } from 'acorn-walk';
import { root } from '../../scripts/run.js';
import { needsBrowser, see, tap } from '../support/browser.js';
import { sharedServer } from '../support/host.js';

const host = sharedServer();

/** All of ES2022 is there but for static blocks, and lookbehind from before it. */
function tooNewIn(source) {
  const found = [];
  const checkPattern = (text) => /\(\?<[=!]/.test(text) && found.push(text);
  visit(parse(source, { ecmaVersion: 2022 }), {
    StaticBlock: () => found.push('static {}'),
    Literal: ({ regex, raw }) => checkPattern(regex?.pattern ?? raw),
    TemplateElement: ({ value }) => checkPattern(value.raw),
  });
  return found;
}

it('knows syntax that is too new', () => {
  assert.equal(
    tooNewIn('/(?<!a)b/; RegExp("(?<=a)"); RegExp(`(?<=${a})`); class A { static {} }; /(?<n>a)/').length,
    4,
  );
  assert.throws(() => tooNewIn('/[a--b]/v'), SyntaxError);
});

it('builds scripts that Safari 15 can parse', () => {
  const scripts = readdirSync(join(root, 'web'), { recursive: true }).filter((file) => file.endsWith('.js'));
  assert.ok(scripts.some((file) => file.startsWith('_expo')));
  for (const file of scripts) assert.deepEqual(tooNewIn(readFileSync(join(root, 'web', file), 'utf8')), [], file);
});

function forgetLaterBuiltIns() {
  for (const [owner, names] of [
    [Array.prototype, 'at findLast findLastIndex toSorted toReversed toSpliced with'],
    [String.prototype, 'at isWellFormed toWellFormed'],
    [Object, 'hasOwn groupBy'],
    [Map, 'groupBy'],
    [Promise, 'withResolvers'],
    [URL, 'canParse parse'],
    [AbortSignal, 'timeout any'],
    [Navigator.prototype, 'permissions locks wakeLock'],
    [Intl, 'supportedValuesOf'],
    [window, 'structuredClone requestIdleCallback BroadcastChannel OffscreenCanvas'],
  ]) {
    for (const name of names.split(' ')) delete owner[name];
  }
}

it('runs without the built-ins that came after Safari 15.0', needsBrowser, async (t) => {
  const { open, event } = await host(t, { guests: 2 });
  const page = await open(`/events/${event.id}`);
  await page.addInitScript(forgetLaterBuiltIns);
  await page.reload();
  for (const [screen, words] of [
    ['Guests', 'Asha Mushi'],
    ['Scanner', 'Door code'],
  ]) {
    await tap(page, screen);
    await see(page, words);
    await tap(page, 'Back');
  }
});
