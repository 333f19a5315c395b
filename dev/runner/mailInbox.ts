import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

export interface MailInbox {
  command: string;
  args: string[];
  /** The inbox's page, with its REST API under `/api`. */
  webUrl: string;
  /** The settings that make the server send its mail there. */
  serverEnv: { SMTP_URL: string; MAIL_FROM: string };
}

/** Describes a MailDev process that keeps every message and listens on loopback only. */
export function describeMailInbox(
  smtpPort: number,
  webPort: number,
): MailInbox {
  return {
    command: path.join(ROOT_DIRECTORY, 'node_modules/.bin/maildev'),
    args: [
      '--ip=127.0.0.1',
      `--smtp=${smtpPort}`,
      '--web-ip=127.0.0.1',
      `--web=${webPort}`,
      '--silent',
    ],
    webUrl: `http://127.0.0.1:${webPort}`,
    serverEnv: {
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      MAIL_FROM: 'Daymark <daymark@example.com>',
    },
  };
}
