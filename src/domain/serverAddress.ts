import { normalizeTypedText } from './typedText';

type ServerAddress = { url: string; error: null } | { url: null; error: 'invalid' | 'insecure' };

const ADDRESS =
  /^(?:(https?):\/\/)?(\[[\da-f:]+\]|[a-z\d](?:[a-z\d.-]*[a-z\d])?)(?::(\d{1,5}))?(\/[\w./~-]*)?$/i;
const SPACED_PUNCTUATION = /\s*([.:/])\s*/g;
const LOCAL_IPV4 = /^(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const LOCAL_IPV6 = /^\[(::1|f[cd][\da-f]{2}:.*)\]$/;
const DEFAULT_PORTS: Record<string, string> = { http: '80', https: '443' };
const MAX_PORT = 65_535;

function isLocalHost(host: string): boolean {
  return host === 'localhost' || LOCAL_IPV4.test(host) || LOCAL_IPV6.test(host);
}

/** Only a loopback or private address may use http, and it does so by default. */
export function parseServerAddress(text: string): ServerAddress {
  // A space between two letters stays invalid: joining them would name another host.
  const address = normalizeTypedText(text).trim().replace(SPACED_PUNCTUATION, '$1');
  const [, typedScheme, typedHost, port, path = ''] = ADDRESS.exec(address) ?? [];
  if (!typedHost || Number(port) > MAX_PORT) return { url: null, error: 'invalid' };

  const host = typedHost.toLowerCase();
  const scheme = typedScheme?.toLowerCase() ?? (isLocalHost(host) ? 'http' : 'https');
  if (scheme === 'http' && !isLocalHost(host)) return { url: null, error: 'insecure' };

  const portSuffix = port && port !== DEFAULT_PORTS[scheme] ? `:${port}` : '';
  return { url: `${scheme}://${host}${portSuffix}${path.replace(/\/+$/, '')}`, error: null };
}
