/** A price list in which every `editInterval`-th price changes in the revised text. */
export function generatePriceLists(lineCount, editInterval) {
  const createLine = (lineNo, price) => `A-${lineNo};Hex bolt M${4 + (lineNo % 5) * 2};${price}\n`;
  const lineNumbers = Array.from({ length: lineCount }, (_, index) => index + 1);
  return {
    sourceText: lineNumbers.map((lineNo) => createLine(lineNo, '0.12')).join(''),
    revisedText: lineNumbers
      .map((lineNo) => createLine(lineNo, lineNo % editInterval === 0 ? '0.15' : '0.12'))
      .join(''),
  };
}
