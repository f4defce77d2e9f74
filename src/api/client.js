import { WORK_MS } from '@ambervial/domain/workLimits';
import i18n from '../i18n';

const TIMEOUT_MS = 15000;

/** Part of a request for a report or a file, which the server may take longer over. */
export const REPORT = { timeoutMs: WORK_MS.report + TIMEOUT_MS };

/** Part of a request whose work grows with a spreadsheet or with the whole catalogue. */
export const BULK = { timeoutMs: WORK_MS.bulk + TIMEOUT_MS };

const GATEWAY_STATUSES = [502, 503, 504];

const queryString = (params = {}) =>
  Object.entries(params)
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value], index) => `${index === 0 ? '?' : '&'}${name}=${encodeURIComponent(value)}`)
    .join('');

const sendJson = async ({ url, method, headers, body }, timeoutMs) => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method,
      headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    return { status: response.status, text: await response.text() };
  } finally {
    clearTimeout(timer);
  }
};

const transfer = (files, { upload, download, timeoutMs = TIMEOUT_MS, ...request }) => {
  if (upload) {
    return files.upload({ ...request, idleTimeoutMs: timeoutMs, ...upload });
  }
  return download
    ? files.download({ ...request, name: download, idleTimeoutMs: timeoutMs })
    : sendJson(request, timeoutMs);
};

const offlineError = () => ({ offline: true, message: i18n.t('common.offline') });

const readReply = ({ status, text, file }) => {
  if (status < 300) {
    return { data: file ?? (text ? JSON.parse(text) : null) };
  }
  const refusal = JSON.parse(text);
  if (GATEWAY_STATUSES.includes(status) && !refusal.code) {
    return { error: offlineError() };
  }
  const message = status === 403 ? i18n.t('errors.notAllowed') : refusal.message;
  return { error: { ...refusal, status, message: message ?? i18n.t('errors.unexpected') } };
};

/**
 * Makes one call and gives `{data}` or `{error}`, whose `message` is fit to show.
 * A request is `{url, method, params, body, membershipId, writeId, timeoutMs}`, with `upload: {field, file, fields, onProgress}`
 * to send a file or `download: 'name.pdf'` to fetch one.
 */
export const callServer = async (
  { device, config, session, onSignedOut },
  { url, method = 'GET', params, membershipId, writeId, ...request },
) => {
  if (!device.network.isOnline()) {
    return { error: offlineError() };
  }
  const headers = {
    'Accept-Language': i18n.resolvedLanguage,
    ...(session && { Authorization: `Bearer ${session.token}` }),
    ...(membershipId && { 'X-Membership-Id': membershipId }),
    ...(writeId && { 'X-Write-Id': writeId }),
  };
  // An answer that is not our JSON came from a proxy or a Wi-Fi portal, so the server was not reached.
  const result = await transfer(device.files, {
    ...request,
    url: config.apiUrl + url + queryString(params),
    method,
    headers,
  })
    .then(readReply)
    .catch(() => ({ error: offlineError() }));

  if (result.error?.status === 401 && session) {
    onSignedOut();
  }
  return result;
};
