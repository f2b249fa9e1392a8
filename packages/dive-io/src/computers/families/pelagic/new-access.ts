import { fromHex, toHex, zeros } from '../../binary/index.ts';
import { ComputerError, ensure } from '../../computer-error.ts';
import type { Pairing } from '../../family.ts';
import type { Transport } from '../../transport/index.ts';
import { demand, exchange, FLAG, STATUS } from './new-link.ts';

export const ACCESS_COMMAND = { access: 0xfa, pin: 0xfb };
export const PIN_DIGITS = 6;

const CODE_BYTES = 16;
const MAX_PINS = 3;

/** Presents the stored access code. Without one that is accepted, trades the PIN on the computer's screen for one. */
export async function gainAccess(transport: Transport, pairing: Pairing): Promise<void> {
  /** Resolves to the reply's data, or to null when refused. */
  async function present(command: number, secret: ArrayLike<number>): Promise<Uint8Array | null> {
    await demand(transport, { flag: FLAG.first, command, payload: zeros(9) }, 0, STATUS.ready);
    const { status, data } = await exchange(transport, { flag: FLAG.second, command, payload: secret });
    ensure(status === STATUS.done || status === STATUS.refused, 'protocol', `status ${status}`);
    return status === STATUS.done ? data : null;
  }

  let code = pairing.accessCode ? fromHex(pairing.accessCode) : null;
  for (let attempt = 1; ; attempt++) {
    // Presenting zeros is what makes the computer show a PIN.
    if ((await present(ACCESS_COMMAND.access, code ?? zeros(CODE_BYTES))) && code) return;
    if (attempt > MAX_PINS) throw new ComputerError('pin_refused');
    const pin = await transport.wait(pairing.askPin(attempt));
    code = await present(ACCESS_COMMAND.pin, Array.from(pin.padStart(PIN_DIGITS, '0'), Number));
    if (!code) continue;
    ensure(code.length === CODE_BYTES, 'protocol', 'a reply has the wrong size');
    await pairing.keepAccessCode(toHex(code));
  }
}
