import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { runCompareCommand } from '../compare/runCompareCommand';

const directory = mkdtempSync(join(tmpdir(), 'lineproof-compare-'));
const FILE_NAMES = ['source.txt', 'revised.txt'];

afterAll(() => rmSync(directory, { recursive: true }));

function writeFiles(...contents) {
  FILE_NAMES.forEach((name, index) => writeFileSync(join(directory, name), contents[index]));
}

function compareContents(sourceContent, revisedContent, ...args) {
  writeFiles(sourceContent, revisedContent);
  return runCompareCommand([...FILE_NAMES, ...args], directory);
}

function createUniqueLines(prefix, lineCount) {
  return Array.from({ length: lineCount }, (_, index) => `${prefix}${index}`).join('\n');
}

describe('output', () => {
  it('is the summary and lines as JSON by default', async () => {
    const { stdout } = await compareContents('a\nb', 'a');
    expect(JSON.parse(stdout)).toEqual({
      summary: expect.objectContaining({ inserted: 0, deleted: 1, equal: 1, similarityPct: 66.7 }),
      lines: [
        { type: 'equal', sourceLineNo: 1, revisedLineNo: 1, text: 'a' },
        { type: 'delete', sourceLineNo: 2, revisedLineNo: null, text: 'b' },
      ],
    });
  });

  it('is the text report for --format txt', async () => {
    const { stdout } = await compareContents('a\nb', 'a', '--format', 'txt');
    expect(stdout).toMatch(/^Lineproof comparison report\n.*Verified\n\n {2}a\n- b\n$/s);
  });

  it('is the HTML report for --format html', async () => {
    const { stdout } = await compareContents('<b>', '', '--format', 'html');
    expect(stdout).toMatch(/^<!DOCTYPE html>.*&lt;b&gt;.*<\/html>\n$/s);
  });

  it('is the marked report body for --format words', async () => {
    const { stdout } = await compareContents(
      'a\npay in 30 days',
      'a\npay in 45 days',
      '--format=words',
    );
    expect(stdout).toBe('  a\n- pay in [-30-] days\n+ pay in {+45+} days\n');
  });

  it.each([
    ['Fee', 'fee', ['--case', 'insensitive']],
    ['fee  ', 'fee', ['--whitespace', 'trimTrailing']],
    ['\ufeffa\r\n', 'a', []],
  ])('treats %j and %j as equal with the arguments %j', async (source, revised, args) => {
    const { stdout } = await compareContents(source, revised, ...args);
    expect(JSON.parse(stdout).summary).toMatchObject({ inserted: 0, deleted: 0, equal: 1 });
  });
});

describe('refusal', () => {
  it.each([
    ['File is not UTF-8 plain text', Buffer.from([0xff]), ''],
    ['File exceeds 2 MB', '', 'a'.repeat(2_097_153)],
    ['Revised exceeds 50,000 lines', '', '\n'.repeat(50_001)],
    ['Source line 2 exceeds 10,000 characters', `a\n${'b'.repeat(10_001)}`, ''],
    ['Comparison too large to finish', createUniqueLines('a', 20_000), 'b'],
  ])('prints "%s" to standard error and exits with 1', async (message, source, revised) => {
    const { exitCode, stdout, stderr } = await compareContents(source, revised);
    expect([exitCode, stdout, stderr.split('\n')[0]]).toEqual([1, '', message]);
  });

  it.each(['missing.txt', '.'])('names the unreadable path %j', async (path) => {
    const { exitCode, stderr } = await runCompareCommand([path, path], directory);
    expect(exitCode).toBe(1);
    expect(stderr).toContain(`Could not read file\n${resolve(directory, path)}:`);
  });
});

describe('usage', () => {
  it.each([
    [['a'], 'Expected 2 file paths, received 1'],
    [['a', 'b', '--format', 'pdf'], '--format must be one of json, txt, html, words'],
    [['a', 'b', '--color'], "Unknown option '--color'"],
  ])('explains the arguments %j and exits with 2', async (args, message) => {
    const { exitCode, stderr } = await runCompareCommand(args, directory);
    expect(exitCode).toBe(2);
    expect(stderr).toContain(message);
  });

  it('is printed for --help', async () => {
    expect(await runCompareCommand(['--help'], directory)).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(/^Usage:/),
    });
  });
});

describe('process', () => {
  function spawnCommand(...args) {
    const mainPath = resolve(import.meta.dirname, '../compare/main.ts');
    return spawnSync(process.execPath, ['--import', 'tsx', mainPath, ...args], {
      env: { ...process.env, INIT_CWD: directory },
      encoding: 'utf8',
      maxBuffer: Infinity,
    });
  }

  it('writes a large output to a pipe in full', () => {
    const text = createUniqueLines('line ', 50_000);
    writeFiles(text, text);
    expect(JSON.parse(spawnCommand(...FILE_NAMES).stdout).lines).toHaveLength(50_000);
  });

  it('exits with the code of a refusal', () => {
    expect(spawnCommand('missing.txt', 'missing.txt').status).toBe(1);
  });
});
