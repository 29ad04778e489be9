import type { RecordRepository, Repositories } from '@lineproof/shared/types/repositories';

type Access = 'read' | 'write';

/** Returns repositories that await `getTarget` on each call and then forward the call to it. */
export function delegateRepositories(
  getTarget: (access: Access) => Promise<Repositories>,
): Repositories {
  const getComparisons = async (access: Access): Promise<Repositories['comparisons']> =>
    (await getTarget(access)).comparisons;
  const getSnapshots = async (access: Access): Promise<Repositories['snapshots']> =>
    (await getTarget(access)).snapshots;
  return {
    comparisons: {
      ...delegateRecordRepository(getComparisons),
      update: async (...parameters) => (await getComparisons('write')).update(...parameters),
      saveSummary: async (...parameters) =>
        (await getComparisons('write')).saveSummary(...parameters),
    },
    snapshots: {
      ...delegateRecordRepository(getSnapshots),
      listByComparison: async (id) => (await getSnapshots('read')).listByComparison(id),
    },
    getStorageUsage: async () => (await getTarget('read')).getStorageUsage(),
  };
}

function delegateRecordRepository<StoredRecord, ListItem>(
  getTarget: (access: Access) => Promise<RecordRepository<StoredRecord, ListItem>>,
): RecordRepository<StoredRecord, ListItem> {
  return {
    create: async (record) => (await getTarget('write')).create(record),
    delete: async (id) => (await getTarget('write')).delete(id),
    get: async (id) => (await getTarget('read')).get(id),
    list: async (range) => (await getTarget('read')).list(range),
    search: async (query) => (await getTarget('read')).search(query),
  };
}
