export const asPickedFile = file => ({
  uri: URL.createObjectURL(file),
  name: file.name,
  type: file.type,
  size: file.size,
});

export const chooseFiles = options =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.onchange = () => resolve([...input.files].map(asPickedFile));
    input.oncancel = () => resolve([]);
    input.click();
  });

const send = ({ url, method, headers, body, idleTimeoutMs, onProgress }) => {
  const request = Object.assign(new XMLHttpRequest(), { responseType: 'blob' });
  let timer;
  const moved = () => {
    clearTimeout(timer);
    timer = setTimeout(() => request.abort(), idleTimeoutMs);
  };
  request.upload.onprogress = ({ loaded, total }) => {
    moved();
    onProgress?.(loaded / total);
  };
  request.open(method, url);
  Object.entries(headers).forEach(header => request.setRequestHeader(...header));

  return new Promise((resolve, reject) => {
    Object.assign(request, {
      onloadstart: moved,
      onprogress: moved,
      onload: () => resolve(request),
      onerror: reject,
      onabort: reject,
    }).send(body);
  }).finally(() => clearTimeout(timer));
};

const upload = async ({ field, file, fields = {}, ...request }) => {
  const body = new FormData();
  Object.entries(fields).forEach(entry => body.append(...entry));
  body.append(field, await (await fetch(file.uri)).blob(), file.name);
  const { status, response } = await send({ ...request, body });
  return { status, text: await response.text() };
};

const downloads = [];

const download = async ({ name, ...request }) => {
  const { status, response } = await send(request);
  if (status >= 300) {
    return { status, text: await response.text() };
  }
  downloads.push(URL.createObjectURL(response));
  return { status, file: { uri: downloads.at(-1), name } };
};

export const files = {
  upload,
  download,
  pickSpreadsheet: async () =>
    (await chooseFiles({ accept: '.csv,.tsv,.txt,.xlsx,.xls' }))[0] ?? null,
  share: async file =>
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click(),
  clear: async () => downloads.splice(0).forEach(uri => URL.revokeObjectURL(uri)),
};
