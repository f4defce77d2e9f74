/** Runs in the browser. Gives each text in view, or in the top dialog, with the `flaw` in its layout if it has one. */
export const readPage = () => {
  const SLACK = 2;
  const SMALLEST_SCROLLER = 96;
  const WORD = /(?<![\p{L}\d@.,])[\p{L}\d][\p{L}\d.,\u00a0]{1,20}(?![\p{L}\d@.,])/gu;
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX', content: 'scrollWidth' },
    { start: 'top', end: 'bottom', overflow: 'overflowY', content: 'scrollHeight' },
  ];

  const isCutOff = (element, { start, end, overflow, content }) => {
    let box = element.getBoundingClientRect();
    for (let frame = element.parentElement; frame; frame = frame.parentElement) {
      const mode = getComputedStyle(frame)[overflow];
      const edges = frame.getBoundingClientRect();
      if (['auto', 'scroll'].includes(mode)) {
        if (edges[end] - edges[start] + SLACK < Math.min(SMALLEST_SCROLLER, frame[content])) {
          return true;
        }
        box = edges;
      } else if (
        mode !== 'visible' &&
        (box[start] < edges[start] - SLACK || box[end] > edges[end] + SLACK)
      ) {
        return true;
      }
    }
    return false;
  };

  const breaksAWord = node =>
    [...node.data.matchAll(WORD)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(line => line.bottom)).size > 1;
    });

  const isShortened = element =>
    getComputedStyle(element).overflowX !== 'visible' &&
    (element.scrollWidth > element.clientWidth ||
      element.scrollHeight > element.clientHeight + SLACK);

  const flawOf = node =>
    (AXES.some(axis => isCutOff(node.parentElement, axis)) && 'cut off') ||
    (isShortened(node.parentElement) && 'shortened') ||
    (breaksAWord(node) && 'broken inside a word');

  const root =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.getElementById('app');
  const isIcon = element => getComputedStyle(element).fontFamily.includes('Icons');
  // The icon library draws a name that it does not know as a question mark.
  const readIcon = ({ textContent, parentElement }) =>
    textContent === '?' ? [{ text: parentElement.textContent, flaw: 'unknown icon' }] : [];

  const readText = element => [
    ...(element.ariaLabel ? [{ text: element.ariaLabel }] : []),
    ...[...element.childNodes]
      .filter(node => node instanceof Text && node.data.trim())
      .map(node => ({ text: node.data, flaw: flawOf(node) })),
  ];

  return [...root.querySelectorAll('*')]
    .filter(element => element.checkVisibility())
    .flatMap(element => (isIcon(element) ? readIcon(element) : readText(element)));
};
