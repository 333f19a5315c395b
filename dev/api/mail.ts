export interface ReceivedMail {
  to: { address: string }[];
  subject: string;
  text: string;
}

/** Resolves to the first e-mail to `recipient` in the MailDev inbox at `inboxUrl`, if there is one. */
export async function findMail(
  inboxUrl: string,
  recipient: string,
): Promise<ReceivedMail | undefined> {
  const response = await fetch(`${inboxUrl}/api/email`);
  const messages = (await response.json()) as ReceivedMail[];
  return messages.find(({ to }) => to[0].address === recipient);
}
