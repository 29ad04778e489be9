import { fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';

import {
  advanceTime,
  answerDialog,
  app,
  enterText,
  getControl,
  launchApp,
  press,
  pressTwice,
  requestDeletion,
  search,
  setDatabaseFailing,
  storeComparison,
  storeSnapshot,
  suspendNextCall,
} from '../support/app';

const SEARCH_FIELD = 'Search titles and text';

async function storeComparisons(count) {
  for (let index = 0; index < count; index++) await storeComparison({ title: `Draft ${index}` });
}

test('shows no empty state while the list loads', async () => {
  suspendNextCall(jest.spyOn(app.repositories.comparisons, 'list'));
  await launchApp();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No comparisons yet')).toBeNull();
});

test('the empty state is gone before the user returns from the first comparison', async () => {
  await launchApp();
  await press('New');
  expect(screen.queryByText('No comparisons yet', { includeHiddenElements: true })).toBeNull();
});

test('a failed load can be retried', async () => {
  await storeComparison();
  jest.spyOn(app.repositories.comparisons, 'list').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await launchApp();
  await press('Retry');
  expect(screen.getByText('Contract v2')).toBeOnTheScreen();
});

test('an edited comparison moves to the top', async () => {
  const { id } = await storeComparison({ title: 'Draft A' });
  await storeComparison({ title: 'Draft B' });
  await app.repositories.comparisons.update(id, {}, 1);
  await launchApp();
  await advanceTime(1_000);
  await press('Draft A');
  await enterText('Source text', 'edited');
  await press('Back');
  const titles = screen.getAllByText(/^Draft/).map((title) => title.props.children);
  expect(titles).toEqual(['Draft A', 'Draft B']);
});

describe('after a comparison', () => {
  beforeEach(async () => {
    await storeComparison();
    await launchApp();
    await press('Contract v2');
    await press('Compare');
    await press('Back to edit');
  });

  test('the row shows the line counts and the summary', async () => {
    await press('Back');
    expect(getControl('Contract v2')).toHaveTextContent(/3 and 4 lines\+2 −1 =2$/);
  });

  test('an edit marks the summary', async () => {
    await enterText('Source text', 'edited');
    await press('Back');
    expect(screen.getByText('Edited since last compared')).toBeOnTheScreen();
  });
});

test('a double tap on New creates one comparison', async () => {
  await launchApp();
  await pressTwice('New');
  expect((await app.repositories.getStorageUsage()).comparisonCount).toBe(1);
});

test('a tap on New while the Editor opens creates no second comparison', async () => {
  await launchApp();
  const newButton = getControl('New');
  await press('New');
  fireEvent.press(newButton);
  await advanceTime();
  expect((await app.repositories.getStorageUsage()).comparisonCount).toBe(1);
});

test('New reports a failed write', async () => {
  await launchApp();
  await setDatabaseFailing(true);
  await press('New');
  expect(app.openDialogs).toMatchObject([{ title: 'Could not save' }]);
});

test('scrolling loads records beyond the first page', async () => {
  await storeComparisons(60);
  await launchApp();
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await advanceTime();
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(60);
});

describe('search', () => {
  test('waits 250 ms after the last keystroke', async () => {
    await storeComparison();
    await launchApp();
    await enterText(SEARCH_FIELD, 'zebra');
    await advanceTime(249);
    expect(screen.queryByText('No results')).toBeNull();
    await advanceTime(1);
    expect(screen.getByText('No results')).toBeOnTheScreen();
  });

  test('shows an excerpt of a matching text', async () => {
    await storeComparison({ revisedText: 'Новый Договор аренды' });
    await launchApp();
    await search(SEARCH_FIELD, 'договор');
    expect(screen.getByText('Revised · Новый Договор аренды')).toBeOnTheScreen();
  });

  test('a stale response does not replace a newer one', async () => {
    await storeComparison();
    await launchApp();
    const resolveStaleSearch = suspendNextCall(jest.spyOn(app.repositories.comparisons, 'search'));
    await search(SEARCH_FIELD, 'zebra');
    await search(SEARCH_FIELD, 'contract');
    await resolveStaleSearch([]);
    expect(screen.getByText('Contract v2')).toBeOnTheScreen();
  });

  test('says when the cap of 200 is reached', async () => {
    await storeComparisons(201);
    await launchApp();
    await search(SEARCH_FIELD, 'draft');
    expect(screen.getByText(/^Showing the first 200 results/)).toBeOnTheScreen();
  });

  test('finds a snapshot by its note', async () => {
    await storeSnapshot({ title: 'Lease', note: 'Signed in Leeds' });
    await storeSnapshot({ title: 'Chapter 7' });
    await launchApp('/snapshots');
    await search('Search titles, notes and text', 'leeds');
    expect(screen.getAllByText(/Lease|Chapter 7/)).toEqual([screen.getByText('Lease')]);
  });
});

describe('deletion', () => {
  beforeEach(async () => {
    await storeComparison();
    await launchApp();
    await requestDeletion('Contract v2');
  });

  test('the confirmation names the title', () => {
    expect(app.openDialogs).toMatchObject([{ title: 'Delete “Contract v2”?' }]);
  });

  test('a second request opens no second confirmation', async () => {
    await requestDeletion('Contract v2');
    expect(app.openDialogs).toHaveLength(1);
  });

  test('confirming gives a haptic', async () => {
    await answerDialog('Delete');
    expect(app.dependencies.playLightHaptic).toHaveBeenCalledTimes(1);
  });

  test('a failed write is reported', async () => {
    await setDatabaseFailing(true);
    await answerDialog('Delete');
    expect(app.openDialogs).toMatchObject([{ title: 'Could not save' }]);
  });
});

test('a snapshot can be deleted from its tab', async () => {
  await storeSnapshot();
  await launchApp('/snapshots');
  await requestDeletion('Contract v2');
  await answerDialog('Delete');
  expect(screen.getByText('No snapshots yet')).toBeOnTheScreen();
});
