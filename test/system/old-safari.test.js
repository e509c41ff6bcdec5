// What Safari 15.0 cannot parse stops the whole app, and no browser that the tests drive would show it.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { parse } from 'acorn';
import { simple as visit } from 'acorn-walk';
import { root } from '../../scripts/run.js';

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
  assert.ok(scripts.some((file) => file.includes('entry-')));
  for (const file of scripts) assert.deepEqual(tooNewIn(readFileSync(join(root, 'web', file), 'utf8')), [], file);
});
