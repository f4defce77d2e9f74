const LONGEST_GAP_MS = 300;

export const keyboardScanner = {
  subscribe: onCode => {
    let code = '';
    let lastKeyAt = 0;

    const gather = event => {
      const { key, target, timeStamp } = event;
      if (target.matches('input, textarea') || event.ctrlKey || event.metaKey) {
        return;
      }
      if (timeStamp - lastKeyAt > LONGEST_GAP_MS) {
        code = '';
      }
      if (key === 'Enter' && code) {
        onCode(code);
        code = '';
      } else if (key.length === 1 && (code || key !== ' ')) {
        code += key;
      } else {
        return;
      }
      lastKeyAt = timeStamp;
      event.preventDefault();
      event.stopPropagation();
    };

    window.addEventListener('keydown', gather, true);
    return () => window.removeEventListener('keydown', gather, true);
  },
};
