import type { FastifySerializerCompiler } from 'fastify';
import * as z from 'zod';

/**
 * Lets out only what the reply schema names. Zod compiles parsing but not encoding, so this parses
 * the server's side of the schema, and leaves Dates to JSON, which writes them as `instant` does.
 */
export const replySerializer: FastifySerializerCompiler<z.ZodType> = ({ schema, method, url }) => {
  let compiled: z.ZodType | undefined;
  return (reply) => {
    compiled ??= z.compile(z.output(schema));
    const { data, error } = compiled.safeParse(reply);
    if (error)
      throw new Error(
        `The reply to ${method} ${url} is wrong at ${error.issues[0]?.path.join('.')}.`,
      );
    return JSON.stringify(data);
  };
};
