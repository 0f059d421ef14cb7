import axios, { type AxiosResponse } from 'axios';
import { authApi, type Tokens } from '../accounts/auth-api';
import type { Endpoint, Wire } from './endpoint';
import { ApiError, errorBody, UnreachableError } from './error';

type Part<E, Key extends string> =
  E extends Record<Key, infer Schema> ? Record<Key, Wire<Schema>> : unknown;

export type CallInput<E extends Endpoint> = Part<E, 'params'> &
  Partial<Part<E, 'query'>> &
  Part<E, 'body'> &
  (E extends { uploadLimit: number }
    ? { file: Blob | ArrayBuffer; onProgress?: (fraction: number) => void }
    : unknown) & { headers?: Record<string, string>; signal?: AbortSignal };

export type CallResult<E extends Endpoint> = E extends { reply: infer Schema }
  ? Wire<Schema>
  : undefined;

type CallArguments<E extends Endpoint> =
  object extends CallInput<E> ? [input?: CallInput<E>] : [input: CallInput<E>];

interface AnyInput {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  file?: Blob | ArrayBuffer;
  onProgress?: (fraction: number) => void;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface ClientOptions {
  serverUrl: string;
  loadTokens: () => Promise<Tokens | null>;
  saveTokens: (tokens: Tokens) => Promise<void>;
  /** The sign-in ended (401), or its company is suspended (403). Never a network fault. */
  onAccessLost?: (refusal: ApiError) => void;
}

export interface Client {
  call: <E extends Endpoint>(target: E, ...input: CallArguments<E>) => Promise<CallResult<E>>;
  /**
   * Runs `use` with the access token and, if it throws a 401 ApiError, once more with a renewed
   * one. For what axios does not carry: the socket and native uploads.
   */
  withAccess: <Result>(use: (accessToken: string) => Promise<Result>) => Promise<Result>;
}

const TIMEOUT_MS = 20_000;

export function pathOf(target: Endpoint, params: AnyInput['params'] = {}): string {
  return `/api${target.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''))}`;
}

/** An answer that is not ours, from a proxy or a captive portal, counts as no answer. */
export function refusalOf(status: number, body: unknown): Error {
  const { data } = errorBody.safeParse(body);
  return data ? new ApiError(status, data.code, data.message, data.field) : new UnreachableError();
}

const isUnauthorised = (error: unknown): boolean =>
  error instanceof ApiError && error.status === 401;

export function createClient(options: ClientOptions): Client {
  const http = axios.create({ baseURL: options.serverUrl, validateStatus: null });
  let renewal: Promise<Tokens> | undefined;

  async function send(target: Endpoint, input: AnyInput, accessToken?: string): Promise<unknown> {
    const response: AxiosResponse = await http
      .request({
        method: target.method,
        url: pathOf(target, input.params),
        params: input.query,
        data: input.file ?? input.body,
        signal: input.signal,
        timeout: input.file ? 0 : TIMEOUT_MS,
        onUploadProgress: input.onProgress && ((event) => input.onProgress?.(event.progress ?? 0)),
        headers: {
          'content-type': input.file
            ? 'application/octet-stream'
            : input.body !== undefined && 'application/json',
          authorization: accessToken ? `Bearer ${accessToken}` : false,
          ...input.headers,
        },
      })
      .catch((error: unknown) => {
        // An axios error holds the request, tokens and message text included, so it stops here.
        throw axios.isCancel(error)
          ? new Error('The request was cancelled.')
          : new UnreachableError();
      });
    if (response.status >= 300) throw refusalOf(response.status, response.data);
    if (!target.reply) return undefined;
    if (typeof response.data !== 'object') throw new UnreachableError();
    return response.data;
  }

  async function currentTokens(): Promise<Tokens> {
    const tokens = await options.loadTokens();
    if (!tokens) throw new ApiError(401, 'signed_out', 'Please sign in.');
    return tokens;
  }

  async function renew(refused: Tokens): Promise<Tokens> {
    const stored = await currentTokens();
    if (stored.accessToken !== refused.accessToken) return stored;
    const body = { refreshToken: stored.refreshToken };
    const renewed = (await send(authApi.refresh, { body })) as Tokens;
    // Signing out while the answer travelled must not be undone by saving it.
    const latest = await currentTokens();
    if (latest.refreshToken !== stored.refreshToken) return latest;
    await options.saveTokens(renewed);
    return renewed;
  }

  const withAccess: Client['withAccess'] = async (use) => {
    try {
      const tokens = await currentTokens();
      return await use(tokens.accessToken).catch(async (error: unknown) => {
        if (!isUnauthorised(error)) throw error;
        renewal ??= renew(tokens).finally(() => (renewal = undefined));
        return use((await renewal).accessToken);
      });
    } catch (error) {
      if (
        error instanceof ApiError &&
        (error.status === 401 || error.code === 'company_unavailable')
      ) {
        options.onAccessLost?.(error);
      }
      throw error;
    }
  };

  const call = (target: Endpoint, input: AnyInput = {}): Promise<unknown> =>
    target.access === 'open'
      ? send(target, input)
      : withAccess((accessToken) => send(target, input, accessToken));

  return { call: call as Client['call'], withAccess };
}
