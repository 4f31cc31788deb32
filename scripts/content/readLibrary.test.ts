import { describe, expect, test } from 'vitest';
import { aModule, moduleYaml } from '../../test/server/modules.ts';
import { filesIn, temporaryFolder } from '../../test/server/temporaryFolder.ts';
import { LIBRARY_FOLDER, readLibrary } from './readLibrary.ts';

const REST = moduleYaml('rest');

function faultsIn(files) {
  const folder = temporaryFolder(files);
  return readLibrary(folder).faults.map((fault) => fault.replaceAll(`${folder}/`, ''));
}

describe('the real library', () => {
  const { modules, faults } = readLibrary(LIBRARY_FOLDER);

  test('fits the schema, with each file in its place and no id used twice', () => {
    expect(faults).toEqual([]);
  });

  test('has 271 modules', () => {
    expect(modules).toHaveLength(271);
  });

  test('has 1,175 lessons', () => {
    expect(modules.flatMap(({ lessons }) => lessons)).toHaveLength(1175);
  });

  test('has a module for every file in its folder', () => {
    const visibleFiles = filesIn(LIBRARY_FOLDER).filter((name) => !/(^|\/)\./.test(name));

    expect(modules).toHaveLength(visibleFiles.length);
  });
});

test.each([
  ['plain UTF-8', REST],
  ['a byte order mark', `\ufeff${REST}`],
  ['a comment on its own line', REST.replace('    minutes', '      # Short.\n    minutes')],
  ['Windows line endings', REST.replaceAll('\n', '\r\n')],
])('a file saved with %s gives the same module', (_kind, text) => {
  const folder = temporaryFolder({ 'cbt/rest.yaml': text });

  expect(readLibrary(folder)).toEqual({ modules: [aModule('rest')], faults: [] });
});

test.each([
  ['minutes: 3', 'minutes: three', '13: minutes: Invalid input: expected number'],
  ['    title: One lamp\n', '', '11: title: This is missing.'],
  ['title: One lamp', 'title:', '12: title: This is missing.'],
  ['title: One lamp', 'title: 1984', '12: title: This must be text.'],
  ['title: One lamp', 'title: Lamps: one', '12: Nested mappings are not allowed'],
  ['title: One lamp', 'title: *Lamps*', '12: Text that starts with an asterisk'],
  ['title: One lamp', 'title: Lamp #1', '12: A # cuts this text short'],
  ['minutes: 3', 'minutes: 3\n    minutes: 4', '14: Map keys must be unique'],
  ['minutes: 3', 'minutes: 3\n    colour: red', '14: colour: Unrecognized key'],
  ['    minutes: 3', '\tminutes: 3', '13: Tabs are not allowed as indentation'],
  ['kind: steps', 'kind: quiz', '21: kind: Invalid'],
  ['id: rest-lamp', 'id: Rest Lamp', '11: id: Use lower-case words joined by hyphens.'],
])('changing %j to %j is named with its line and cause', (right, wrong, fault) => {
  expect(faultsIn({ 'cbt/rest.yaml': REST.replace(right, wrong) })).toEqual([
    expect.stringContaining(`cbt/rest.yaml:${fault}`),
  ]);
});

test('an empty file is a fault', () => {
  expect(faultsIn({ 'cbt/rest.yaml': '' })).toEqual(['cbt/rest.yaml:1: module: This is missing.']);
});

test.each([
  ['Windows-1252', Buffer.from(REST.replace('’', '\x92'), 'latin1'), 17],
  ['UTF-16', Buffer.from(`\ufeff${REST}`, 'utf16le'), 1],
])('a file saved as %s is refused, not garbled', (_encoding, bytes, line) => {
  expect(faultsIn({ 'cbt/rest.yaml': bytes })).toEqual([
    `cbt/rest.yaml:${line}: The file is not UTF-8. Save it again with that encoding.`,
  ]);
});

test.each(['act/rest.yaml', 'rest.yaml', 'cbt/nap.yaml', 'cbt/rest.yml', 'cbt/rest.yaml.txt'])(
  'a module saved as %s is told where it belongs',
  (name) => {
    expect(faultsIn({ [name]: REST })).toEqual([
      `${name}:1: A module with this framework and id belongs in cbt/rest.yaml.`,
    ]);
  },
);

test('a module id used in two frameworks is named at both places', () => {
  const files = { 'act/rest.yaml': REST.replace('CBT', 'ACT'), 'cbt/rest.yaml': REST };

  expect(faultsIn(files)).toContain(
    'cbt/rest.yaml:1: The module id rest is already used at act/rest.yaml:1.',
  );
});

test('a lesson id used in two modules is named at both places', () => {
  const nap = moduleYaml('nap').replace('nap-lamp', 'rest-lamp');

  expect(faultsIn({ 'cbt/nap.yaml': nap, 'cbt/rest.yaml': REST })).toEqual([
    'cbt/rest.yaml:11: The lesson id rest-lamp is already used at cbt/nap.yaml:11.',
  ]);
});

test('every bad file is named in one run', () => {
  expect(faultsIn({ 'cbt/nap.yaml': '', 'cbt/rest.yaml': '' })).toHaveLength(2);
});

test('the files that an editor’s own tools leave behind are passed over', () => {
  const litter = { '.DS_Store': 'x', 'cbt/._rest.yaml': 'x', 'cbt/rest.yaml~': 'x' };

  expect(faultsIn({ ...litter, 'cbt/rest.yaml': REST })).toEqual([]);
});

test('a mistyped folder is a fault, so that it cannot empty the library', () => {
  expect(readLibrary('content/nowhere').faults).toEqual(['content/nowhere holds no module files.']);
});
