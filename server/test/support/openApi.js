import assert from 'node:assert/strict';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { requester } from './clients.js';

/** A copy in which no object may have a field that is not listed. */
const closed = description =>
  JSON.parse(JSON.stringify(description), (key, value) =>
    value?.type === 'object' && Object.keys(value.properties ?? {}).length
      ? { additionalProperties: false, ...value }
      : value,
  );

/** The server's `paths`, and a check that they describe a reply in full. */
export async function readDescription(url) {
  const { body } = await requester(url)('GET', '/openapi.json');
  const { paths, components } = closed(body);
  const ajv = addFormats(new Ajv({ strict: false, inlineRefs: false }));
  ajv.addSchema({ paths, components }, 'api');

  function assertDescribed(route, reply) {
    const [method, path] = route.split(' ');
    const { responses } = paths[path][method.toLowerCase()];
    const isError = reply.status >= 400 && !responses[reply.status];
    const status = isError ? 'default' : reply.status;
    assert.ok(responses[status]?.content, `${route} has no ${status} reply`);
    if (Buffer.isBuffer(reply.body)) return;
    const pointer = [path, method.toLowerCase(), 'responses', status]
      .concat('content', 'application/json', 'schema')
      .map(part => encodeURIComponent(String(part).replaceAll('/', '~1')));
    const validate = ajv.getSchema(`api#/paths/${pointer.join('/')}`);
    assert.ok(validate(reply.body), JSON.stringify(validate.errors));
  }

  return { paths, assertDescribed };
}
