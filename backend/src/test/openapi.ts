import type { Role } from '@respite/core/accounts/user';

export interface Schema {
  type?: string;
  format?: string;
  pattern?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  required?: string[];
  properties?: Record<string, Schema>;
  items?: Schema;
  minItems?: number;
  minLength?: number;
  minimum?: number;
  maxItems?: number;
  maxLength?: number;
  maximum?: number;
}

export interface Operation {
  method: string;
  path: string;
  'x-access': 'open' | 'signed-link' | Role[];
  parameters?: { in: string; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export async function operationsOf(serverUrl: string): Promise<Operation[]> {
  const response = await fetch(`${serverUrl}/api/openapi.json`);
  const { paths } = (await response.json()) as { paths: Record<string, Record<string, Operation>> };
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    })),
  );
}

/** A value that passes the schema, so that a request gets past validation to the route's own checks. */
export function sampleOf(schema: Schema, id: string, now: Date): unknown {
  const { type, pattern, properties = {}, required = [] } = schema;
  const alternative = (schema.anyOf ?? schema.oneOf)?.[0];
  if (alternative) return sampleOf(alternative, id, now);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  if (type === 'object') {
    return Object.fromEntries(required.map((name) => [name, sampleOf(properties[name]!, id, now)]));
  }
  if (type === 'array')
    return Array.from({ length: schema.minItems ?? 0 }, () => sampleOf(schema.items!, id, now));
  if (type === 'boolean') return true;
  if (type !== 'string') return Math.max(schema.minimum ?? 1, 1);
  const instant = now.toISOString();
  const texts = [
    'UTC',
    id,
    'walker@walk.test',
    '09:00',
    instant,
    instant.slice(0, 10),
    instant.slice(0, 7),
  ];
  return texts.find(
    (text) => text.length >= (schema.minLength ?? 0) && new RegExp(pattern ?? '').test(text),
  );
}

/** A well-formed request in which every id is `id`. */
export function requestFor(
  operation: Operation,
  id: string,
  now: Date,
): { path: string; body?: unknown } {
  let path = operation.path;
  const query = new URLSearchParams();
  for (const { name, schema, ...parameter } of operation.parameters ?? []) {
    const value = String(sampleOf(schema, id, now));
    if (parameter.in === 'path') path = path.replace(`{${name}}`, value);
    else if (parameter.required) query.set(name, value);
  }
  const body = operation.requestBody?.content['application/json']?.schema;
  return { path: `${path}?${query}`, body: body && sampleOf(body, id, now) };
}

export function idsIn(answer: unknown): string[] {
  return JSON.stringify(answer).match(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g) ?? [];
}
