import type { FastifyInstance } from 'fastify';
import { ApiError } from '@respite/core/api/error';
import { badInput } from '../errors';

const MAX_DEPTH = 32;
/** The largest roster has 150,000. */
const MAX_VALUES = 300_000;

const tooComplex = (message: string): ApiError => new ApiError(413, 'too_large', message);

/** Read from the text: parsing and validating millions of tiny values would stall everyone else. */
function complexityRefusal(json: string): ApiError | undefined {
  let depth = 0;
  let values = 0;
  let inString = false;
  for (let at = 0; at < json.length; at += 1) {
    const character = json[at];
    if (character === '\\') at += 1;
    else if (character === '"') inString = !inString;
    else if (inString) continue;
    else if (character === ']' || character === '}') depth -= 1;
    else if (character === '[' || character === '{' || character === ',') {
      if (character !== ',') depth += 1;
      if (depth > MAX_DEPTH) return tooComplex(`Nest JSON at most ${MAX_DEPTH} levels deep.`);
      if (++values > MAX_VALUES) return tooComplex('That holds too many values to send at once.');
    }
  }
  return undefined;
}

/** A file stays a stream, for its route to read. Its bytes say what it is, whatever type it is sent as. */
export function acceptBodies(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request, _stream, done) =>
    done(
      request.routeOptions.schema?.body
        ? badInput('body', 'Send the body as application/json.')
        : null,
    ),
  );
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      // Many HTTP clients name JSON on every request, with a body or without.
      if (json === '') return done(null);
      const refusal = complexityRefusal(json);
      return refusal ? done(refusal) : parse(request, json, done);
    },
  );
}
