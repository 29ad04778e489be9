import { beforeEach, describe, expect, it } from 'vitest';

import { buildComparisonRecord, buildSnapshotRecord, FIRST_PAGE, getIds, SUMMARY } from './records';
import { openSqliteRepositories } from './support';
import { createInMemoryRepositories } from '../fakes/createInMemoryRepositories';

const SPECIAL_STRINGS = [
  ['markup', '<script>alert("x")</script>&amp;'],
  ['SQL quotes', `'); DROP TABLE comparisons; -- "x"`],
  ['LIKE wildcards', '100%_\\'],
  ['a relative path', '../../library.db'],
  ['line breaks', 'a\r\nb\rc\n\n'],
  ['emoji', '👩‍👩‍👧 🇯🇵'],
  ['bidi controls', '\u202eabc\u202c\u2066x\u2069'],
  ['a leading U+FEFF', '\ufeff\ufeffa'],
  ['decomposed letters', 'Cafe\u0301'],
  ['edge whitespace', ' \tx  '],
  ['digits', '007'],
];

describe.each([
  ['SQLite', () => openSqliteRepositories()],
  ['in-memory', async () => createInMemoryRepositories()],
])('%s repositories', (_name, openEmptyRepositories) => {
  let comparisons, snapshots, getStorageUsage;
  beforeEach(async () => {
    ({ comparisons, snapshots, getStorageUsage } = await openEmptyRepositories());
  });

  describe.each([
    ['comparisons', () => comparisons, buildComparisonRecord, 'updatedAt'],
    ['snapshots', () => snapshots, buildSnapshotRecord, 'frozenAt'],
  ])('%s', (_type, getRepository, buildRecord, timestampField) => {
    let repository;
    beforeEach(() => {
      repository = getRepository();
    });

    async function createRecords(...overridesList) {
      for (const overrides of overridesList) await repository.create(buildRecord(overrides));
    }

    async function searchIds(query) {
      return getIds(await repository.search(query));
    }

    async function searchExcerpt(query) {
      const [item] = await repository.search(query);
      return item.excerpt;
    }

    it('starts empty', async () => {
      expect(await repository.list(FIRST_PAGE)).toEqual([]);
    });

    it('returns a created record', async () => {
      await createRecords({ id: 'a' });
      expect(await repository.get('a')).toEqual(buildRecord({ id: 'a' }));
    });

    it('returns null for an unknown ID', async () => {
      expect(await repository.get('unknown')).toBeNull();
    });

    it('rejects a duplicate ID and keeps the first record', async () => {
      await createRecords({ id: 'a' });
      await expect(createRecords({ id: 'a', sourceText: 'other' })).rejects.toMatchObject({
        code: 'saveFailed',
      });
      expect(await repository.get('a')).toEqual(buildRecord({ id: 'a' }));
    });

    it('deletes only the given record', async () => {
      await createRecords({ id: 'a' }, { id: 'b' });
      await repository.delete('a');
      expect(getIds(await repository.list(FIRST_PAGE))).toEqual(['b']);
    });

    it.each([...SPECIAL_STRINGS, ['an empty string', '']])('preserves %s', async (_kind, value) => {
      const fields = { title: value, sourceText: value, revisedText: value };
      await createRecords({ id: 'a', ...fields });
      expect(await repository.get('a')).toMatchObject(fields);
    });

    it('preserves a 2 MB text', async () => {
      const sourceText = 'é😀\r\n'.repeat(262_144);
      await createRecords({ id: 'a', sourceText });
      expect((await repository.get('a')).sourceText === sourceText).toBe(true);
    });

    it('lists newest first', async () => {
      await createRecords(
        { id: 'a', [timestampField]: 2 },
        { id: 'b', [timestampField]: 3 },
        { id: 'c', [timestampField]: 1 },
      );
      expect(getIds(await repository.list(FIRST_PAGE))).toEqual(['b', 'a', 'c']);
    });

    it('pages through equal timestamps in reverse creation order', async () => {
      await createRecords({ id: 'c' }, { id: 'a' }, { id: 'd' }, { id: 'b' });
      expect(getIds(await repository.list({ offset: 1, limit: 2 }))).toEqual(['d', 'a']);
    });

    describe.each(['title', 'sourceText', 'revisedText'])('search in %s', (field) => {
      it.each([
        ['contract', 'Contract v2'],
        ['договор', 'Договор'],
        ['it’s “so”', `It's "so"`],
        ["it's", 'It’s'],
        ['café', 'CAFE\u0301'],
        ['οδοσ', 'ΟΔΟΣ'],
      ])('finds %j in %j', async (query, value) => {
        await createRecords({ id: 'a', [field]: value }, { id: 'b' });
        expect(await searchIds(query)).toEqual(['a']);
      });

      it.each([
        ['50%', '500'],
        ['a_c', 'abc'],
        ['a\\c', 'ac'],
      ])('finds %j literally and not %j', async (query, otherValue) => {
        await createRecords({ id: 'a', [field]: query }, { id: 'b', [field]: otherValue });
        expect(await searchIds(query)).toEqual(['a']);
      });

      it.each(SPECIAL_STRINGS)('finds %s', async (_kind, value) => {
        await createRecords({ id: 'a', [field]: value }, { id: 'b' });
        expect(await searchIds(value)).toEqual(['a']);
      });
    });

    it('matches the whole of a query above the LIKE pattern limit', async () => {
      const prefix = 'я%'.repeat(30_000);
      await createRecords(
        { id: 'a', sourceText: `${prefix}1` },
        { id: 'b', sourceText: `${prefix}2` },
      );
      expect(await searchIds(`${prefix}1`)).toEqual(['a']);
    });

    it.each(['x\0y', 'x\ud800y', 'x\udc00y'])('searches for %j as U+FFFD', async (query) => {
      await createRecords({ id: 'a', sourceText: 'x\ufffdy' }, { id: 'b', sourceText: 'x' });
      expect(await searchIds(query)).toEqual(['a']);
    });

    it('matches every record with an empty query', async () => {
      await createRecords({ id: 'a' }, { id: 'b', sourceText: '' });
      expect(await repository.search('')).toEqual(await repository.list(FIRST_PAGE));
    });

    it('returns the newest 200 search results', async () => {
      const ids = Array.from({ length: 201 }, (_, index) => String(index));
      await createRecords(...ids.map((id) => ({ id, [timestampField]: 1000 - Number(id) })));
      expect(await searchIds('lease')).toEqual(ids.slice(0, 200));
    });

    it('returns one result, with the source excerpt, when every field matches', async () => {
      await createRecords({ title: 'rent', sourceText: 'rent', revisedText: 'rent' });
      expect(await repository.search('rent')).toMatchObject([{ excerpt: { side: 'source' } }]);
    });

    it('returns no excerpt for a match in the title only', async () => {
      await createRecords({});
      expect(await searchExcerpt('lease')).toBeNull();
    });

    it('returns the excerpt in its original spelling', async () => {
      await createRecords({ revisedText: 'first\nThe TENANT’S duty\nlast' });
      expect(await searchExcerpt("tenant's")).toEqual({
        side: 'revised',
        before: 'The ',
        match: 'TENANT’S',
        after: ' duty',
      });
    });

    it.each([
      ['lengthens', 'İ'],
      ['shortens', '\u1112\u1161\u11ab'],
    ])('locates the excerpt when folding %s the preceding text', async (_effect, character) => {
      const padding = character.repeat(20_000);
      await createRecords({ sourceText: `${padding}\nA Clause B\n${padding}` });
      expect(await searchExcerpt('clause')).toMatchObject({ before: 'A ', after: ' B' });
    });

    it('returns the full excerpt at each offset around a block boundary', async () => {
      const offsets = Array.from({ length: 60 }, (_, index) => 2000 + index);
      const line = 'Before the Clause and after it';
      await createRecords(
        ...offsets.map((offset) => ({
          id: String(offset),
          sourceText: `${'\n'.repeat(offset)}${line}${'\n'.repeat(5000)}`,
        })),
      );
      const items = await repository.search('clause');
      expect(items.map(({ excerpt }) => excerpt.before + excerpt.match + excerpt.after)).toEqual(
        offsets.map(() => line),
      );
    });
  });

  describe('comparison updates', () => {
    const original = buildComparisonRecord();
    beforeEach(() => comparisons.create(original));

    async function getListItem() {
      const [item] = await comparisons.list(FIRST_PAGE);
      return item;
    }

    const INPUT_CHANGES = [
      { sourceText: '' },
      { revisedText: 'newer' },
      { caseMode: 'insensitive' },
      { whitespaceMode: 'trimLeading' },
    ];

    it.each([...INPUT_CHANGES, { title: 'Sale' }])('changes only %j', async (changes) => {
      await comparisons.update(original.id, changes, 5);
      expect(await comparisons.get(original.id)).toEqual({ ...original, ...changes, updatedAt: 5 });
    });

    it('applies concurrent updates in call order', async () => {
      const texts = ['x'.repeat(100_000), 'second', 'last'];
      await Promise.all(
        texts.map((sourceText) => comparisons.update(original.id, { sourceText }, 5)),
      );
      expect((await comparisons.get(original.id)).sourceText).toBe('last');
    });

    it('does not recreate a deleted comparison', async () => {
      await comparisons.delete(original.id);
      await comparisons.update(original.id, { title: 'Late', sourceText: 'late' }, 5);
      await comparisons.saveSummary(original.id, SUMMARY, 6);
      expect(await comparisons.get(original.id)).toBeNull();
    });

    it('lists the current line counts and summary', async () => {
      await comparisons.update(original.id, { revisedText: 'a\r\nb\rc\n' }, 5);
      await comparisons.saveSummary(original.id, SUMMARY, 6);
      expect(await getListItem()).toEqual({
        id: original.id,
        title: 'Lease',
        sourceLineCount: 1,
        revisedLineCount: 3,
        summary: SUMMARY,
        isSummaryStale: false,
        updatedAt: 6,
        excerpt: null,
      });
    });

    it.each(INPUT_CHANGES)('marks the summary stale after %j', async (changes) => {
      await comparisons.saveSummary(original.id, SUMMARY, 5);
      await comparisons.update(original.id, changes, 6);
      expect(await getListItem()).toMatchObject({ summary: SUMMARY, isSummaryStale: true });
    });

    it.each([{ title: 'Sale' }, { sourceText: 'old', caseMode: 'sensitive' }])(
      'keeps the summary current after %j',
      async (changes) => {
        await comparisons.saveSummary(original.id, SUMMARY, 5);
        await comparisons.update(original.id, changes, 6);
        expect(await getListItem()).toMatchObject({ isSummaryStale: false });
      },
    );

    it('does not mark an absent summary stale', async () => {
      await comparisons.update(original.id, { sourceText: 'edited' }, 5);
      expect(await getListItem()).toMatchObject({ summary: null, isSummaryStale: false });
    });

    it.each([
      ['title', 'lease'],
      ['sourceText', 'old'],
    ])('searches only the updated %s', async (field, previousValue) => {
      await comparisons.update(original.id, { [field]: 'Updated' }, 5);
      expect(await comparisons.search('updated')).toHaveLength(1);
      expect(await comparisons.search(previousValue)).toHaveLength(0);
    });
  });

  describe('snapshots of a comparison', () => {
    const snapshot = buildSnapshotRecord({ comparisonId: 'comparison' });
    beforeEach(() => comparisons.create(buildComparisonRecord()));

    it('keeps a snapshot when its comparison changes', async () => {
      await snapshots.create(snapshot);
      await comparisons.update('comparison', { title: 'Sale', sourceText: 'edited' }, 5);
      expect(await snapshots.get(snapshot.id)).toEqual(snapshot);
    });

    it('clears only comparisonId when the comparison is deleted', async () => {
      await snapshots.create(snapshot);
      await comparisons.delete('comparison');
      expect(await snapshots.get(snapshot.id)).toEqual({ ...snapshot, comparisonId: null });
    });

    it('stores a null comparisonId when the comparison was deleted before freezing', async () => {
      await comparisons.delete('comparison');
      await snapshots.create(snapshot);
      expect(await snapshots.get(snapshot.id)).toEqual({ ...snapshot, comparisonId: null });
    });

    it('lists the snapshots of one comparison, newest first', async () => {
      await snapshots.create({ ...snapshot, id: 'newer', frozenAt: 2 });
      await snapshots.create({ ...snapshot, id: 'older', frozenAt: 1 });
      await snapshots.create({ ...snapshot, id: 'unrelated', comparisonId: null });
      expect(getIds(await snapshots.listByComparison('comparison'))).toEqual(['newer', 'older']);
    });

    it('lists the note, options and summary', async () => {
      await snapshots.create(snapshot);
      expect(await snapshots.list(FIRST_PAGE)).toEqual([
        {
          id: snapshot.id,
          title: 'Lease',
          note: 'Signed',
          caseMode: 'insensitive',
          whitespaceMode: 'trimBoth',
          summary: SUMMARY,
          frozenAt: snapshot.frozenAt,
          excerpt: null,
        },
      ]);
    });

    it.each(SPECIAL_STRINGS)('finds a note that contains %s', async (_kind, note) => {
      await snapshots.create({ ...snapshot, note });
      expect(await snapshots.search(note.toUpperCase())).toMatchObject([{ note }]);
    });

    it('reports the record counts and a size that includes the texts', async () => {
      await snapshots.create({ ...snapshot, id: 'a', sourceText: 'x'.repeat(500_000) });
      await snapshots.create({ ...snapshot, id: 'b' });
      const usage = await getStorageUsage();
      expect(usage).toMatchObject({ comparisonCount: 1, snapshotCount: 2 });
      expect(usage.byteCount).toBeGreaterThan(500_000);
    });
  });
});
