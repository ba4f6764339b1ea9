import { createTransport } from 'nodemailer';

import { ApiError } from '@/types/api';

import { CODE_LIFE_SEC } from './auth/codes';
import type { Context } from './context';
import type { Settings } from './settings';

/** For a whole delivery. Short enough that tries at a silent mail server can't add up to the address's limit. */
const DELIVERY_TIMEOUT_MS = 20_000;

type MailError = Error & { command?: string; response?: string };

const BEFORE_THE_RECIPIENT = /^(EHLO|HELO|STARTTLS|AUTH|MAIL FROM)/;
const STATUS = /^\d{3}([ -]\d\.\d{1,3}\.\d{1,3})?\b/;

/** Once a mail server has seen the address and the code, it may quote them in any spelling. */
function reasonOf({ message, command = '', response }: MailError): string {
  if (!response || BEFORE_THE_RECIPIENT.test(command)) return message;
  return `the mail server answered ${command} with ${STATUS.exec(response)?.[0] ?? 'no status'}`;
}

/** Mails each code, or prints it where there is no mail server. Production always has one. */
export function codeSender({ smtpUrl, mailFrom }: Settings): Context['sendCode'] {
  if (!smtpUrl) return async (email, code) => console.log(`code ${email} ${code}`);

  const { username, searchParams } = new URL(smtpUrl);
  // Left alone, nodemailer sends the password in the clear to a server that offers no STARTTLS.
  const requireTLS = username !== '' && searchParams.get('requireTLS') !== 'false';
  const transport = createTransport({ url: smtpUrl, requireTLS });
  return async (email, code) => {
    try {
      await transport.sendMail({
        signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
        from: mailFrom,
        to: { name: '', address: email },
        subject: `${code} is your Workout Blocker code`,
        text: [
          `Your sign-in code is ${code}.`,
          `It works once, for ${CODE_LIFE_SEC / 60} minutes.`,
          "If you didn't ask for it, you can ignore this message.",
        ].join('\n\n'),
      });
    } catch (error) {
      console.error(`Mail failed: ${reasonOf(error as MailError)}`);
      throw new ApiError('unavailable', "The code couldn't be sent. Check the address and try again.");
    }
  };
}
