import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { chooseSmsSender } from './index.ts';

const SID = `AC${'0'.repeat(32)}`;
const LANDLINE = '+442079460958';
const forms: Record<string, string>[] = [];

/** A stand-in for the Message resource, which answers in Twilio's documented shapes. */
const twilio = createServer(async (request, response) => {
  const form = Object.fromEntries(new URLSearchParams(await text(request)));
  const answer = (status: number, body: object) => response.writeHead(status).end(JSON.stringify(body));
  if (request.url !== `/2010-04-01/Accounts/${SID}/Messages.json`) return answer(404, { code: 20404, status: 404 });
  if (request.headers.authorization !== `Basic ${btoa(`${SID}:right`)}`)
    return answer(401, { code: 20003, status: 401 });
  if (form.To === LANDLINE) return answer(400, { code: 21614, status: 400 });
  forms.push(form);
  return answer(201, { status: 'queued' });
});
await once(twilio.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void twilio.close());

function send(to: string, settings = {}) {
  const env = {
    SMS_PROVIDER: 'twilio',
    TWILIO_API_URL: `http://127.0.0.1:${(twilio.address() as AddressInfo).port}`,
    TWILIO_ACCOUNT_SID: SID,
    TWILIO_AUTH_TOKEN: 'right',
    TWILIO_FROM: '+15005550006',
    ...settings,
  };
  return chooseSmsSender({ reachable: true, env })?.send({ to, text: 'Wrecks & reefs' });
}

test('sends from a number or from a Messaging Service', async () => {
  const service = `MG${'a'.repeat(32)}`;
  await send('+447400123456');
  await send('+447400123456', { TWILIO_FROM: service });

  expect(forms).toEqual([
    { To: '+447400123456', From: '+15005550006', Body: 'Wrecks & reefs' },
    { To: '+447400123456', MessagingServiceSid: service, Body: 'Wrecks & reefs' },
  ]);
});

test("a refused number is the user's to fix, and a wrong token is not", async () => {
  await expect(send(LANDLINE)).rejects.toMatchObject({ code: 'invalid_input', fields: { phone: expect.any(String) } });
  await expect(send('+447400123456', { TWILIO_AUTH_TOKEN: 'wrong' })).rejects.toThrow('401 with error code 20003');
});
