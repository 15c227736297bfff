import { SERVER_ERROR } from '../../dev/sources/sourceServer';

export const CAPTIVE_PORTAL = { status: 200, body: '<!doctype html><title>Logga in</title>' };

/** Name, fault and the error code that it must give. */
export const BAD_RESPONSES = [
  ['HTTP 500', SERVER_ERROR, 'http'],
  ['a dropped connection', 'disconnect', 'network'],
  ['an HTML page', CAPTIVE_PORTAL, 'unreadable'],
  ['a JSON object', { status: 200, body: '{"items":[]}' }, 'unreadable'],
  ['an empty body', { status: 204, body: '' }, 'unreadable'],
  ['a truncated list', { status: 200, body: '[{"id":1},' }, 'network'],
  ['an unrequested 304', { status: 304, body: '' }, 'unreadable'],
  [
    'a declared size over 20 MB',
    { status: 200, body: '[]', headers: { 'Content-Length': '20000001' } },
    'tooLarge',
  ],
  ['a body over 20 MB', { status: 200, body: `[${' '.repeat(20_000_000)}]` }, 'tooLarge'],
];
