import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  answerDialog,
  app,
  generateLines,
  launchEditor,
  press,
  pressTwice,
  suspendNextCall,
} from '../support/app';

function createTexts(lineCount) {
  return { sourceText: generateLines(lineCount), revisedText: generateLines(lineCount) };
}

/** Each reading of the clock advances it by `stepMs`, so that the run has to yield. */
function setClockStep(stepMs) {
  let timeMs = 0;
  app.dependencies.uiScheduler.getTimeMs.mockImplementation(() => (timeMs += stepMs));
}

test('an estimate of exactly 100,000,000 gives no warning', async () => {
  await launchEditor(createTexts(10_000));
  await press('Compare');
  expect(screen.getByText('No differences')).toBeOnTheScreen();
});

test('a higher estimate asks first', async () => {
  await launchEditor(createTexts(10_001));
  await press('Compare');
  expect(app.openDialogs).toMatchObject([{ title: 'Large comparison may be slow' }]);
});

test('cancelling the warning runs nothing', async () => {
  const getStoredComparison = await launchEditor(createTexts(10_001));
  await press('Compare');
  await answerDialog('Cancel');
  expect((await getStoredComparison()).lastSummaryJson).toBeNull();
});

test('a double tap opens Results once', async () => {
  await launchEditor();
  await pressTwice('Compare');
  await press('Back to edit');
  expect(screen.getByLabelText('Source text')).toBeOnTheScreen();
});

test('an edit distance above 20,000 stops the run and saves no result', async () => {
  const getStoredComparison = await launchEditor({
    sourceText: generateLines(20_001),
    revisedText: '',
  });
  await press('Compare');
  await answerDialog('Continue');
  expect(screen.getByText('Comparison too large to finish')).toBeOnTheScreen();
  expect((await getStoredComparison()).lastSummaryJson).toBeNull();
});

test('a run of more than 10 s is stopped', async () => {
  await launchEditor(createTexts(9_000));
  setClockStep(10_001);
  await press('Compare');
  expect(screen.getByText('Comparison too large to finish')).toBeOnTheScreen();
});

describe('during a long run', () => {
  let getStoredComparison;
  let resumeRun;

  beforeEach(async () => {
    getStoredComparison = await launchEditor(createTexts(9_000));
    setClockStep(20);
    resumeRun = suspendNextCall(app.dependencies.uiScheduler.yieldToUi);
    await press('Compare');
  });

  test('the progress is shown', async () => {
    await advanceTime(250);
    expect(screen.getByRole('progressbar', { name: 'Comparing…' })).toBeOnTheScreen();
  });

  test('Cancel stops it and saves no result', async () => {
    await advanceTime(250);
    await press('Cancel');
    await resumeRun();
    expect(screen.getByText('Comparison cancelled')).toBeOnTheScreen();
    expect((await getStoredComparison()).lastSummaryJson).toBeNull();
  });

  test('leaving the Editor cancels it', async () => {
    await press('Back');
    await resumeRun();
    expect(screen).toHavePathname('/');
  });
});
