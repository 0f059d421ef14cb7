import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { localFiles } from '../files/local';
import type { Settings } from '../settings';
import { htmlOf, type Mail, textOf } from './layout';

export interface Transport {
  send: (mail: Mail) => Promise<unknown>;
  /** Connects and signs in, and sends nothing. */
  verify?: () => Promise<unknown>;
  close: () => void;
}

export const mailFolderOf = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'mail');

/** SMTP, or without `SMTP_URL` one .eml file for each mail. */
export function openTransport(settings: Settings, publicUrl: string): Transport {
  const from = settings.MAIL_FROM ?? `Respite <no-reply@${new URL(publicUrl).hostname}>`;
  const messageOf = (mail: Mail): object => ({
    from,
    to: { name: '', address: mail.to },
    subject: mail.subject,
    text: textOf(mail),
    html: htmlOf(mail),
  });

  if (settings.SMTP_URL) {
    const smtp = createTransport({
      url: settings.SMTP_URL,
      pool: true,
      connectionTimeout: 10_000,
      socketTimeout: 60_000,
    });
    return {
      send: (mail) => smtp.sendMail(messageOf(mail)),
      verify: () => smtp.verify(),
      close: () => smtp.close(),
    };
  }

  const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  const folder = localFiles(mailFolderOf(settings));
  return {
    async send(mail) {
      const { message } = await composer.sendMail(messageOf(mail));
      await folder.put(`${Date.now()}-${randomUUID()}.eml`, message as Buffer);
    },
    close: () => composer.close(),
  };
}
