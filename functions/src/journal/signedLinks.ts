import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { MINUTE_MS } from '../../../libs/domain/localDate';

/** The deployed name of the function that answers the links. */
export const PHOTO_FUNCTION = 'photo';

const LINK_LIFETIME_MS = MINUTE_MS;
const PRIVATE = { 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' };

interface Options {
  /** Where this project's HTTPS functions answer. */
  functionsUrl: string;
  secret(): Promise<string>;
  now(): number;
  read(key: string): Promise<Uint8Array | null>;
}

/** Short-lived links to stored photos, and the request handler that serves them. */
export function signedLinks({ functionsUrl, secret, now, read }: Options) {
  async function signedQuery(key: string, expires: string) {
    const signature = createHmac('sha256', await secret())
      .update(JSON.stringify([key, expires]))
      .digest('hex');
    return { key, expires, signature };
  }

  async function verifiedKey(url = '') {
    const query = new URL(url, functionsUrl).searchParams;
    const { key = '', expires = '', signature = '' } = Object.fromEntries(query);
    const given = Buffer.from(signature);
    const expected = Buffer.from((await signedQuery(key, expires)).signature);
    const genuine = given.length === expected.length && timingSafeEqual(given, expected);
    return genuine && now() < Number(expires) ? key : null;
  }

  return {
    async getUrl(key: string) {
      const query = await signedQuery(key, String(now() + LINK_LIFETIME_MS));
      return `${functionsUrl}/${PHOTO_FUNCTION}?${new URLSearchParams(query)}`;
    },

    async servePhoto(request: IncomingMessage, response: ServerResponse) {
      const key = await verifiedKey(request.url);
      const photo = key && (await read(key));
      if (photo) {
        response.writeHead(200, { ...PRIVATE, 'Content-Type': 'image/jpeg' }).end(photo);
      } else {
        response.writeHead(key ? 404 : 403, PRIVATE).end();
      }
    },
  };
}
