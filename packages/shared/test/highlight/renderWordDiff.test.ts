import { describe, expect, it } from 'vitest';

import { renderWords } from './support';

describe('renderWordDiff: tokens', () => {
  it('highlights a number with its suffix', async () => {
    const words = await renderWords('built in the 1960s by hand', 'built in the 1990s by hand');
    expect(words).toEqual(['- built in the [-1960s-] by hand', '+ built in the {+1990s+} by hand']);
  });

  it('highlights an emoji whole', async () => {
    const words = await renderWords('all is ok 😊', 'all is ok 😢');
    expect(words).toEqual(['- all is ok [-😊-]', '+ all is ok {+😢+}']);
  });

  it('highlights CJK text by character', async () => {
    const words = await renderWords('支払は三十日以内', '支払は六十日以内');
    expect(words).toEqual(['- 支払は[-三-]十日以内', '+ 支払は{+六+}十日以内']);
  });

  it('highlights right-to-left text by word', async () => {
    const words = await renderWords('מחיר 100 USD', 'מחיר 200 USD');
    expect(words).toEqual(['- מחיר [-100-] USD', '+ מחיר {+200+} USD']);
  });

  it('keeps a number with separators whole', async () => {
    const words = await renderWords(['The fee is 12,000.50 EUR'], ['The fee is 12,500.50 EUR']);
    expect(words).toEqual(['- The fee is [-12,000.50-] EUR', '+ The fee is {+12,500.50+} EUR']);
  });

  it('keeps a number with a decimal comma whole', async () => {
    const words = await renderWords(['Die Gebühr ist 3,50 EUR'], ['Die Gebühr ist 3,75 EUR']);
    expect(words).toEqual(['- Die Gebühr ist [-3,50-] EUR', '+ Die Gebühr ist {+3,75+} EUR']);
  });

  it('separates numeric CSV fields', async () => {
    const words = await renderWords(['Leeds,1200,4711,2020'], ['Leeds,1200,4712,2020']);
    expect(words).toEqual(['- Leeds,1200,[-4711-],2020', '+ Leeds,1200,{+4712+},2020']);
  });

  it('separates the numbers of a list', async () => {
    const words = await renderWords('sizes [1,2,3]', 'sizes [1,4,3]');
    expect(words).toEqual(['- sizes [1,[-2-],3]', '+ sizes [1,{+4+},3]']);
  });

  it('keeps a contraction whole', async () => {
    const words = await renderWords(["We don't agree"], ["We won't agree"]);
    expect(words).toEqual(["- We [-don't-] agree", "+ We {+won't+} agree"]);
  });

  it('keeps an emoji sequence whole', async () => {
    const words = await renderWords(['Ask the 👩‍💻 first'], ['Ask the 👩‍🔬 first']);
    expect(words).toEqual(['- Ask the [-👩‍💻-] first', '+ Ask the {+👩‍🔬+} first']);
  });

  it('keeps a combining mark with its word', async () => {
    const words = await renderWords(['the cafe opens'], ['the cafe\u0301 opens']);
    expect(words).toEqual(['- the [-cafe-] opens', '+ the {+cafe\u0301+} opens']);
  });
});

describe('renderWordDiff: spans', () => {
  it('merges spans that only a space separates', async () => {
    const words = await renderWords(
      ['Pay within 30 days of receipt.'],
      ['Pay within 30 days of the invoice date.'],
    );
    expect(words).toEqual([
      '- Pay within 30 days of [-receipt-].',
      '+ Pay within 30 days of {+the invoice date+}.',
    ]);
  });

  it('leaves the space beside an inserted word unmarked', async () => {
    const words = await renderWords(['a short note'], ['a short written note']);
    expect(words).toEqual(['- a short note', '+ a short {+written+} note']);
  });

  it('absorbs a short common word between large edits', async () => {
    const words = await renderWords(
      ['The tenant must repaint every wall and replace broken windows before leaving the flat'],
      ['The tenant must return both keys and settle outstanding bills before leaving the flat'],
    );
    expect(words).toEqual([
      '- The tenant must [-repaint every wall and replace broken windows-] before leaving the flat',
      '+ The tenant must {+return both keys and settle outstanding bills+} before leaving the flat',
    ]);
  });

  it('keeps a common word between small edits', async () => {
    const words = await renderWords(['from 9 to 17 daily'], ['from 8 to 16 daily']);
    expect(words).toEqual(['- from [-9-] to [-17-] daily', '+ from {+8+} to {+16+} daily']);
  });

  it('ends an inserted sentence at its full stop', async () => {
    const words = await renderWords(
      ['Rent is due. Keys stay here.'],
      ['Rent is due. Pets are welcome. Keys stay here.'],
    );
    expect(words).toEqual([
      '- Rent is due. Keys stay here.',
      '+ Rent is due. {+Pets are welcome.+} Keys stay here.',
    ]);
  });

  it('does not highlight an ignored case difference', async () => {
    const words = await renderWords('The Rent is 5', 'the rent is 6', { caseMode: 'insensitive' });
    expect(words).toEqual(['- The Rent is [-5-]', '+ the rent is {+6+}']);
  });
});

describe('renderWordDiff: whitespace', () => {
  it('highlights a trailing space', async () => {
    const words = await renderWords(['total'], ['total  ']);
    expect(words).toEqual(['- total', '+ total{+  +}']);
  });

  it('highlights changed indentation', async () => {
    const words = await renderWords(['\treturn total;'], ['    return total;']);
    expect(words).toEqual(['- [-\t-]return total;', '+ {+    +}return total;']);
  });

  it('highlights a doubled space', async () => {
    const words = await renderWords(['net total'], ['net  total']);
    expect(words).toEqual(['- net[- -]total', '+ net{+  +}total']);
  });

  it('highlights a space that became a no-break space', async () => {
    const words = await renderWords(['fee 12 000'], ['fee 12\u00a0000']);
    expect(words).toEqual(['- fee 12[- -]000', '+ fee 12{+\u00a0+}000']);
  });

  it('highlights only a zero-width space', async () => {
    const words = await renderWords(['net total'], ['net\u200b total']);
    expect(words).toEqual(['- net total', '+ net{+\u200b+} total']);
  });

  it('highlights an inserted line of whitespace', async () => {
    const words = await renderWords(['a', 'b'], ['a', ' \t', 'b']);
    expect(words).toEqual(['  a', '+ {+ \t+}', '  b']);
  });

  it('highlights whitespace added to an empty line', async () => {
    const words = await renderWords(['a', '', 'b'], ['a', '  ', 'b']);
    expect(words).toEqual(['  a', '- ', '+ {+  +}', '  b']);
  });

  it('does not highlight ignored edge whitespace', async () => {
    const words = await renderWords(['  rent is 5 '], ['\trent is 6'], {
      whitespaceMode: 'trimBoth',
    });
    expect(words).toEqual(['-   rent is [-5-] ', '+ \trent is {+6+}']);
  });

  it('highlights the edge that the mode does not ignore', async () => {
    const words = await renderWords(['  rent is due'], ['rent is due '], {
      whitespaceMode: 'trimLeading',
    });
    expect(words).toEqual(['-   rent is due', '+ rent is due{+ +}']);
  });
});

describe('renderWordDiff: pairing', () => {
  it('ends an inserted paragraph on its blank line', async () => {
    const words = await renderWords(
      'Clause\nA\n\nClause\nC',
      'Clause\nA\n\nClause\nB\n\nClause\nC',
    );
    expect(words).toEqual(['  Clause', '  A', '  ', '+ Clause', '+ B', '+ ', '  Clause', '  C']);
  });

  it('pairs an edited line with its original', async () => {
    const words = await renderWords('The rent is 5 a week', 'Preamble\nThe rent is 6 a week');
    expect(words).toEqual([
      '- The rent is [-5-] a week',
      '+ Preamble',
      '+ The rent is {+6+} a week',
    ]);
  });

  it('does not highlight unrelated lines', async () => {
    const words = await renderWords(
      ['The tenant repaints the hall.'],
      ['Disputes go to a court in York.'],
    );
    expect(words).toEqual(['- The tenant repaints the hall.', '+ Disputes go to a court in York.']);
  });

  it('pairs the closest of several similar records', async () => {
    const words = await renderWords(
      ['Koraput,India,Odisha,1266128'],
      ['Kotpad,India,Odisha,1266126', 'Korapur,India,Odisha,1266128'],
    );
    expect(words).toEqual([
      '- [-Koraput-],India,Odisha,1266128',
      '+ Kotpad,India,Odisha,1266126',
      '+ {+Korapur+},India,Odisha,1266128',
    ]);
  });

  it('pairs words that differ only in vowel marks', async () => {
    const words = await renderWords(['متوافقة مع النسخ'], ['مُتوافقة مع النُسخ']);
    expect(words).toEqual(['- [-متوافقة-] مع [-النسخ-]', '+ {+مُتوافقة+} مع {+النُسخ+}']);
  });

  it('does not pair a moved line with a similar neighbour', async () => {
    const words = await renderWords(
      ['The tenant pays for heating.', 'one', 'two'],
      ['The tenant pays for parking.', 'one', 'two', 'The tenant pays for heating.'],
    );
    expect(words).toEqual([
      '- The tenant pays for heating.',
      '+ The tenant pays for parking.',
      '  one',
      '  two',
      '+ The tenant pays for heating.',
    ]);
  });
});

describe('renderWordDiff: reflow', () => {
  it('highlights only the edit in a rewrapped paragraph', async () => {
    const words = await renderWords(
      [
        'The tenant pays the rent on the first day of',
        'each month and keeps the garden in good order',
        'at all times.',
      ],
      [
        'The tenant pays the full rent on the first',
        'day of each month and keeps the yard in good',
        'order at all times.',
      ],
    );
    expect(words).toEqual([
      '- The tenant pays the rent on the first day of',
      '- each month and keeps the [-garden-] in good order',
      '- at all times.',
      '+ The tenant pays the {+full+} rent on the first',
      '+ day of each month and keeps the {+yard+} in good',
      '+ order at all times.',
    ]);
  });

  it('highlights only the edit in a split line', async () => {
    const words = await renderWords(
      ['Rent is due monthly and late payments carry interest.'],
      ['Rent is due monthly', 'and late payments carry fees.'],
    );
    expect(words).toEqual([
      '- Rent is due monthly and late payments carry [-interest-].',
      '+ Rent is due monthly',
      '+ and late payments carry {+fees+}.',
    ]);
  });

  it('highlights nothing in lines that were only joined', async () => {
    const words = await renderWords(
      ['Rent is due monthly.', '', 'Late payments carry interest.'],
      ['Rent is due monthly. Late payments carry interest.'],
    );
    expect(words).toEqual([
      '- Rent is due monthly.',
      '- ',
      '- Late payments carry interest.',
      '+ Rent is due monthly. Late payments carry interest.',
    ]);
  });

  it('highlights a new line inside a rewrapped paragraph', async () => {
    const words = await renderWords(
      ['The tenant pays the rent on the first day of', 'each month.'],
      [
        'The tenant pays the rent',
        'by bank transfer, without deduction,',
        'on the first day of each month.',
      ],
    );
    expect(words).toEqual([
      '- The tenant pays the rent on the first day of',
      '- each month.',
      '+ The tenant pays the rent',
      '+ {+by bank transfer, without deduction,+}',
      '+ on the first day of each month.',
    ]);
  });

  it('compares split Japanese lines', async () => {
    const words = await renderWords(
      ['支払は三十日以内に行うものとし遅延した場合は利息を付す'],
      ['支払は三十日以内に行うものとし', '遅延した場合は罰金を付す'],
    );
    expect(words).toEqual([
      '- 支払は三十日以内に行うものとし遅延した場合は[-利息-]を付す',
      '+ 支払は三十日以内に行うものとし',
      '+ 遅延した場合は{+罰金+}を付す',
    ]);
  });
});
