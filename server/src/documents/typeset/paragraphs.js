const CHILDREN = ['stack', 'columns', 'ul', 'ol', 'table', 'body'];

const asNode = content => (typeof content === 'string' ? { text: content } : content);

/** No font draws a control character, and one that is left in pushes letters over each other. */
export const printable = text => text.normalize().replace(/[^\P{Cc}\r\n]/gu, ' ');

const spansOf = text =>
  [text ?? '']
    .flat(Infinity)
    .map(span => (span?.text === undefined ? { text: span ?? '' } : span))
    .flatMap(span =>
      Array.isArray(span.text)
        ? spansOf(span.text)
        : { ...span, text: printable(String(span.text ?? '')) },
    );

/** How a node's text looks: what it `inherits`, then its named style, then its own settings. */
export const styleOf = (node, inherits, { styles }) => {
  const { bold, fontSize, alignment } = { ...styles[node.style], ...node };
  return {
    bold: bold ?? inherits.bold,
    fontSize: fontSize ?? inherits.fontSize,
    alignment: alignment ?? inherits.alignment,
  };
};

/**
 * A copy of a document's `content` in which each paragraph is replaced by `change(paragraph, style)`.
 * The paragraph's `text` is always a flat list of spans.
 */
export const mapParagraphs = (content, document, change) => {
  const visit = (node, inherits) => {
    if (Array.isArray(node)) {
      return node.map(child => visit(asNode(child), inherits));
    }
    if (!(node instanceof Object)) {
      return node;
    }
    const style = styleOf(node, inherits, document);
    if ('text' in node) {
      return change({ ...node, text: spansOf(node.text) }, style);
    }
    const copy = (key, value) => {
      if (CHILDREN.includes(key)) {
        return visit(value, style);
      }
      // pdfmake writes into lists such as a table's widths, and one content may be laid out twice.
      return Array.isArray(value) ? structuredClone(value) : value;
    };
    return Object.fromEntries(Object.entries(node).map(([key, value]) => [key, copy(key, value)]));
  };
  return visit(asNode(content), document.defaultStyle);
};
