import { expect, it, onTestFinished, vi } from 'vitest';

import { createComparison } from '../../src/services/createComparison';
import { createInMemoryRepositories } from '../fakes/createInMemoryRepositories';
import { nodeCryptography } from '../fakes/nodeCryptography';

const INITIAL = {
  title: 'Lease',
  sourceText: 'a',
  revisedText: 'b',
  caseMode: 'insensitive',
  whitespaceMode: 'trimBoth',
};

it('stores the initial values with a new ID, the current time and no summary', async () => {
  vi.setSystemTime(1234);
  onTestFinished(() => vi.useRealTimers());
  const { comparisons } = createInMemoryRepositories();
  const cryptography = { ...nodeCryptography, createUuid: () => 'new-id' };

  const comparison = await createComparison({ comparisons, cryptography }, INITIAL);

  expect(comparison).toEqual({
    ...INITIAL,
    id: 'new-id',
    lastSummaryJson: null,
    createdAt: 1234,
    updatedAt: 1234,
  });
  expect(await comparisons.get('new-id')).toEqual(comparison);
});
