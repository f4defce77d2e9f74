import { createRequire } from 'node:module';
import { id } from '@ambervial/domain/schemas/fields';
import { z } from 'zod';
import { createDocument } from 'zod-openapi';
import { noContent } from '../../../http/replies.js';

const { version } = createRequire(import.meta.url)('../../../../package.json');

const PATH_PARAMETER = /:(\w+)/g;

const errorSchema = z
  .object({
    code: z.string().describe('Names the cause, for programs'),
    message: z.string().describe('Fit to show, in the caller’s language'),
    fields: z.record(z.string(), z.string()).optional().describe('A message for each wrong field'),
  })
  .loose()
  .meta({ id: 'Error' });

const refusal = {
  id: 'Refusal',
  description: 'The call was refused or failed',
  content: { 'application/json': { schema: errorSchema } },
};

const callersOf = ({ isPublic, personal, roles }) =>
  [
    isPublic && 'anyone',
    personal && 'a signed-in person',
    roles.length > 0 && `staff (${roles.join(', ')})`,
  ].filter(Boolean);

const securityOf = ({ personal, roles }) =>
  [personal && { token: [] }, roles.length > 0 && { token: [], membership: [] }].filter(Boolean);

const requestBodyOf = ({ body, upload }) => {
  if (!upload) {
    return (
      body && {
        required: !body.safeParse({}).success,
        content: { 'application/json': { schema: body } },
      }
    );
  }
  const file = z.file().describe(`At most ${upload.megabytes} MB`);
  const schema = z.object({ ...body?.shape, [upload.field]: file });
  return { required: true, content: { 'multipart/form-data': { schema } } };
};

const successOf = ({ reply, file, creates }) => {
  const content = {
    ...(reply !== noContent && { 'application/json': { schema: reply } }),
    ...Object.fromEntries([file ?? []].flat().map(type => [type, { schema: z.file() }])),
  };
  return Object.keys(content).length > 0
    ? { [creates ? 201 : 200]: { description: 'The call succeeded', content } }
    : { 204: { description: 'The call succeeded' } };
};

const operationOf = (route, path) => ({
  tags: [path.split('/')[1]],
  summary: route.summary,
  description: `For ${callersOf(route.access).join(' or ')}.`,
  security: securityOf(route.access),
  requestParams: {
    path: z.object(
      Object.fromEntries([...path.matchAll(PATH_PARAMETER)].map(([, name]) => [name, id])),
    ),
    ...(route.query && { query: route.query }),
  },
  requestBody: requestBodyOf(route),
  responses: { ...successOf(route), default: refusal },
});

/** The OpenAPI description of these routes. */
export const describeApi = routes => {
  const paths = {};
  for (const route of routes) {
    const [method, path] = route.call.split(' ');
    const template = path.replace(PATH_PARAMETER, '{$1}');
    paths[template] = { ...paths[template], [method.toLowerCase()]: operationOf(route, path) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Ambervial', version },
    paths,
    components: {
      securitySchemes: {
        token: { type: 'http', scheme: 'bearer' },
        membership: { type: 'apiKey', in: 'header', name: 'X-Membership-Id' },
      },
    },
  });
};
