export interface TextPair {
  sourceText: string;
  revisedText: string;
}

/** Returns `sourceText` and a revision in which each `[original, replacement]` is applied. */
function createTextPair(sourceText: string, edits: [string, string][]): TextPair {
  const revisedText = edits.reduce(
    (text, [original, replacement]) => text.replace(original, replacement),
    sourceText,
  );
  return { sourceText, revisedText };
}

export const CONTRACT_TEXTS = createTextPair(
  `SERVICES AGREEMENT

1. Services
The Supplier will design and build the website described in Schedule A.
The Supplier will assign a project lead for the whole engagement.
Work starts on the first working day after both parties sign.

2. Deliverables
Each deliverable is due on the date given in Schedule B.
The Client has ten working days to accept it or list its defects.
The Supplier corrects listed defects at no charge.

3. Fees
The total fee is EUR 18,400, excluding tax.
A third of the fee is due on signature.
Invoices are payable within 30 days of receipt.
Late payments bear interest at 4% a year.

4. Expenses
The Client reimburses travel that it has approved in writing.
The Supplier keeps receipts for twelve months.

5. Ownership
The Client owns each deliverable once it is paid for.
The Supplier keeps the tools and templates that it already had.
The Supplier may show the finished work in its portfolio.

6. Confidentiality
Each party keeps the other's business information private.
This duty lasts for three years after the agreement ends.

7. Termination
Either party may end this agreement with 14 days' written notice.
The Client pays for all work done up to the end date.

8. General
Changes to this agreement must be in writing and signed.
Neither party may assign it without the other's consent.
`,
  [
    ['EUR 18,400', 'EUR\u00A018,400'],
    ['within 30 days of receipt', 'within 45 days of acceptance'],
    ['at no charge.\n', 'at no charge.\nCorrections are due within five working days.\n'],
    ['The Supplier may show the finished work in its portfolio.\n', ''],
    ['three years', 'five years'],
    ['end date.\n', 'end date.\nThe Supplier returns all Client material within 7 days.\n'],
  ],
);

export const CHAPTER_TEXTS = createTextPair(
  `Chapter seven

The ferry was very late, and the harbour had already gone quiet.

She waited under the only lamp that worked, counting the coins in her pocket without taking them out.

It was cold. It was the kind of cold that made you feel cold all the way through.

"You won't get across tonight," said the man in the ticket hut.

"I was told there is always a last boat."

"There is. That was it."

She looked at the water for a long time. On the far side, a window lit up and then went dark again.

He sighed and reached for his keys.

"My brother has a dinghy," he said. "Don't thank me until you've seen it."
`,
  [
    ['Chapter seven', 'Chapter Seven'],
    ['was very late, and the harbour had already', 'was late, and the harbour had'],
    ['It was cold. It was the kind of cold that made you feel cold all the way through.\n\n', ''],
    ['looked at the water for a long time', 'watched the water'],
    ['He sighed and reached', 'Behind her, the shutter rattled down.\n\nHe reached'],
  ],
);

export const ANNOUNCEMENT_TEXTS = createTextPair(
  `The reading room reopens in spring

The town library will reopen its reading room on 3 March.
The room has been closed for repairs since last summer.
It now has 40 seats, a lift and a new roof.

Opening hours are 9:00 to 18:00, Monday to Saturday.
Entry is free and no booking is needed.
`,
  [
    ['3 March', '10 March'],
    ['40 seats', '48 seats'],
    ['18:00', '20:00'],
  ],
);

export const TENANCY_TEXTS = createTextPair(
  `Tenancy terms

The tenancy runs for twelve months.
Rent is 950 a month, due on the first day.
The deposit equals one month's rent.
The tenant pays for electricity and water.
The landlord maintains the boiler and the roof.
Pets need the landlord's written consent.
Either party may give two months' notice.
`,
  [
    ['950', '985'],
    ['and water.', 'and water.  '],
    ['two months', 'three months'],
  ],
);

export const DRAFT_TEXTS: TextPair = {
  sourceText: `Notes for the spring newsletter

Thank the volunteers.
Announce the new opening hours.
Ask for photographs of the old reading room.
`,
  revisedText: '',
};

const PRODUCT_NAMES = ['Oak shelf', 'Pine shelf', 'Steel bracket', 'Brass hook', 'Glass panel'];

function createPriceList(productCount: number, getIncrease: (index: number) => number): string {
  const rows = Array.from({ length: productCount }, (_, index) => {
    const name = `${PRODUCT_NAMES[index % PRODUCT_NAMES.length]} ${20 + (index % 17) * 5} cm`;
    const price = 4.5 + ((index * 37) % 90) + getIncrease(index);
    return `A${1000 + index},${name},${price.toFixed(2)}\n`;
  });
  return `code,product,price\n${rows.join('')}`;
}

export const PRICE_LIST_TEXTS: TextPair = {
  sourceText: createPriceList(1_200, () => 0),
  revisedText: createPriceList(1_224, (index) => (index % 9 === 4 ? 1.25 : 0)),
};
