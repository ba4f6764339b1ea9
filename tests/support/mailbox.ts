import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

import type { Certificate } from './certificate';

const LOGIN = { username: 'mailer@example.com', password: 'p@ss/w:rd#%' };

export interface MailboxOptions {
  /** Demands a login, which the URL then carries. */
  login?: boolean;
  /** Offers STARTTLS, or with `smtps` speaks TLS from the first byte. */
  certificate?: Certificate;
  smtps?: boolean;
}

/** A loopback SMTP server. */
export async function startMailbox({ login = false, certificate, smtps = false }: MailboxOptions = {}) {
  const messages: { to: string[]; text: string }[] = [];
  const logins: { encrypted: boolean }[] = [];
  const smtp = new SMTPServer({
    secure: smtps,
    key: certificate?.key,
    cert: certificate?.cert,
    disabledCommands: [...(login ? [] : ['AUTH']), ...(certificate ? [] : ['STARTTLS'])],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ encrypted: secure });
      const matches = username === LOGIN.username && password === LOGIN.password;
      done(matches ? null : new Error('Wrong login'), { user: username });
    },
    onRcptTo({ address }, _, done) {
      const refusal = new Error(`5.1.1 <${address.toUpperCase()}>: no user ${address.split('@')[0]} here`);
      done(mailbox.knowsNobody ? Object.assign(refusal, { responseCode: 550 }) : null);
    },
    async onData(stream, { envelope }, done) {
      const text = Buffer.concat(await stream.toArray()).toString();
      await mailbox.beforeAccepting();
      if (mailbox.refusing) return done(new Error(`Refused: ${/^Subject:.*/m.exec(text)?.[0]}`));
      messages.push({ to: envelope.rcptTo.map(({ address }) => address), text });
      done();
    },
  });
  // A client that distrusts the certificate hangs up in mid-handshake.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const { port } = smtp.server.address() as AddressInfo;
  const credentials = login ? `${Object.values(LOGIN).map(encodeURIComponent).join(':')}@` : '';
  const mailbox = {
    url: `${smtps ? 'smtps' : 'smtp'}://${credentials}127.0.0.1:${port}`,
    messages,
    logins,
    refusing: false,
    knowsNobody: false,
    /** Replace it to make the server slow. */
    beforeAccepting: (): unknown => undefined,
    /** The newest code that this address got. */
    codeFor: (email: string) =>
      /code is (\d{6})/.exec(messages.findLast(({ to }) => to.includes(email))!.text)![1],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mailbox;
}
