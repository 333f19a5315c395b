import { expect } from '@playwright/test';
import { findMail, type ReceivedMail } from '../../dev/api/mail';
import { getServiceUrl } from './environment';

/** Resolves to the first e-mail that the server has sent to `recipient`. */
export async function waitForMail(recipient: string): Promise<ReceivedMail> {
  const inboxUrl = getServiceUrl('INBOX');
  await expect.poll(() => findMail(inboxUrl, recipient)).toBeDefined();
  return (await findMail(inboxUrl, recipient)) as ReceivedMail;
}
