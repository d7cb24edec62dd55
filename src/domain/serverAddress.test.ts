import { parseServerAddress } from './serverAddress';

test.each([
  ['sales.example.com', 'https://sales.example.com'],
  [' Sales.Example.com : 8443/ ', 'https://sales.example.com:8443'],
  ['HTTPS://sales.example.com:443/api/', 'https://sales.example.com/api'],
  ['\u200bsales. example．com：８４４３', 'https://sales.example.com:8443'],
  ['localhost:8000', 'http://localhost:8000'],
  ['192.168.1.20:8000', 'http://192.168.1.20:8000'],
  ['https://10.0.0.5', 'https://10.0.0.5'],
  ['[::1]:8000', 'http://[::1]:8000'],
  ['172.32.0.1', 'https://172.32.0.1'],
  ['10.0.0.5.example.com', 'https://10.0.0.5.example.com'],
])('reads "%s" as %s', (text, expectedUrl) => {
  expect(parseServerAddress(text).url).toBe(expectedUrl);
});

test.each([
  ['http://sales.example.com', 'insecure'],
  ['', 'invalid'],
  ['sales example.com', 'invalid'],
  ['ftp://sales.example.com', 'invalid'],
  ['dana@example.com', 'invalid'],
  ['sales.example.com:99999', 'invalid'],
])('refuses "%s" as %s', (text, expectedError) => {
  expect(parseServerAddress(text).error).toBe(expectedError);
});
