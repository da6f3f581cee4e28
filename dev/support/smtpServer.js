import { EventEmitter, once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 10_000;

/** Starts an SMTP stand-in on a free loopback port. It emits `mail` with `{to, subject, link, ...}`. */
export async function startSmtpServer() {
  const events = new EventEmitter();
  const unreadMails = [];

  async function receiveMail(stream) {
    const { to, subject, text, html } = await simpleParser(stream);
    const link = text.match(/https?:\/\/\S+token=\S+/)?.[0];
    const mail = { to: to.value[0].address, subject, text, html, link };
    unreadMails.push(mail);
    events.emit('mail', mail);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, callback) => receiveMail(stream).then(() => callback(), callback),
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Removes and returns the oldest mail to `address`, waiting for its delivery if needed. */
  async function takeMail(address) {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    for (;;) {
      const index = unreadMails.findIndex((mail) => mail.to === address);
      if (index >= 0) return unreadMails.splice(index, 1)[0];
      await once(events, 'mail', { signal });
    }
  }

  return {
    port: server.server.address().port,
    events,
    takeMail,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
