import { expect } from '@playwright/test';
import { getServiceUrl } from './environment';

interface ReceivedMail {
  to: { address: string }[];
  subject: string;
  text: string;
}

async function findMail(recipient: string): Promise<ReceivedMail | undefined> {
  const response = await fetch(`${getServiceUrl('INBOX')}/api/email`);
  const messages = (await response.json()) as ReceivedMail[];
  return messages.find(({ to }) => to[0].address === recipient);
}

/** Resolves to the first e-mail that the server has sent to `recipient`. */
export async function waitForMail(recipient: string): Promise<ReceivedMail> {
  await expect.poll(() => findMail(recipient)).toBeDefined();
  return (await findMail(recipient)) as ReceivedMail;
}
