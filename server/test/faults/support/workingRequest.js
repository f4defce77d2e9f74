import { stageCase } from '../../access/stageCase.js';
import { fileForm } from '../../support/client.js';
import { testServer } from '../../support/testServer.js';

const asText = value => (typeof value === 'string' ? value : JSON.stringify(value));

const asFields = (record = {}) =>
  Object.entries(record)
    .flatMap(([name, value]) => [value].flat().map(part => [name, asText(part)]))
    .filter(([, text]) => text !== undefined);

/** Stages a route's access case, and takes its request apart so that each part can be changed. */
export const workingRequest = async (route, accessCase, who) => {
  const { pharmacy, customer, caller, method, path, body } = await stageCase(
    route.call,
    accessCase,
    who,
  );
  const { pathname, searchParams } = new URL(path, testServer.url);
  const { [route.upload?.field]: file, ...fields } = route.upload
    ? Object.fromEntries(body)
    : { ...body };

  return {
    pharmacy,
    caller,
    method: method.toUpperCase(),
    pathname,
    query: Object.fromEntries(searchParams),
    body: route.body && fields,
    ...(file && {
      file: Buffer.from(await file.arrayBuffer()),
      fileField: route.upload.field,
      fileName: file.name,
    }),
    ids: {
      branchId: pharmacy.branch.id,
      membershipId: pharmacy.pharmacist.membershipId,
      profileId: customer.profileId,
    },
  };
};

/** Sends a request from its parts, however wrong they are. */
export const sendParts = async ({
  url = testServer.url,
  caller,
  method,
  pathname,
  query,
  headers,
  body,
  rawBody,
  file,
  fileField,
  fileName,
}) => {
  const response = await fetch(`${url}${pathname}?${new URLSearchParams(asFields(query))}`, {
    method,
    headers: {
      Authorization: `Bearer ${caller.token}`,
      'X-Membership-Id': caller.membershipId ?? '',
      ...(!file && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body:
      rawBody ??
      (file
        ? fileForm(fileField, fileName, file, Object.fromEntries(asFields(body)))
        : JSON.stringify(body)),
  });
  return { status: response.status, text: await response.text() };
};
