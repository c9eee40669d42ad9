import { Refusal } from '@/ledger/refusal';

const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/;
const HOST = /^([a-z\d]([a-z\d_.-]*[a-z\d.])?|\[[a-f\d:]+\])$/;
const LONGEST = 200;

const refusal = (message: string) => new Refusal(message, 'address');

function parsed(text: string) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** One spelling for each server, without a closing slash. A bare host name means HTTPS, or HTTP on loopback. */
export function readServerAddress(typed: string): string {
  const text = typed.trim();
  if (!text) throw refusal('Enter the address of your sync server.');
  const bare = !/^[a-z]+:\/\//i.test(text);
  const url = parsed(bare ? `https://${text}` : text);
  if (!url || !HOST.test(url.hostname) || /^https?:?$/.test(url.hostname) || text.length > LONGEST)
    throw refusal('Enter an address such as https://sync.example.com.');
  if (url.username || url.password || url.search || url.hash)
    throw refusal('Enter the address alone, with no sign-in, “?” or “#” part.');
  const loopback = LOOPBACK.test(url.hostname);
  if (url.protocol !== 'https:' && !(url.protocol === 'http:' && loopback))
    throw refusal('The address must start with https://, unless the server runs on this device.');
  return `${bare && loopback ? 'http:' : url.protocol}//${url.host}${url.pathname.replace(/\/+$/, '')}`;
}
