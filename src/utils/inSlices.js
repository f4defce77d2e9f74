export const letScreenDraw = () => new Promise(resolve => setTimeout(resolve));

/** Gives `work` a long list in slices, and lets the screen draw between them. */
export const inSlices = async (items, size, work) => {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) {
      await letScreenDraw();
    }
    work(items.slice(start, start + size));
  }
};
