import which from 'which';

// The headless shell comes first, since it opens a page much faster.
const onPath = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
  .map(name => which.sync(name, { nothrow: true }))
  .find(Boolean);

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ['--disable-gpu', '--disable-quic'],
};

export const VIEWPORTS = {
  landscape: { width: 1280, height: 800 },
  portrait: { width: 800, height: 1280 },
  phone: { width: 390, height: 844 },
};
