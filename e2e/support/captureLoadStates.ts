import { expect } from '@playwright/test';
import { pressButton } from './buttons';
import type { Endpoint, Phone } from './Phone';

interface LoadStatesOptions {
  /** The request that the screen waits for. */
  endpoint: Endpoint;
  openScreen(): Promise<void>;
  /** Prepended to `loading`, `error` and `offline` in the file names. */
  namePrefix?: string;
}

/** Captures a screen's loading, error and offline states, and leaves `phone` in airplane mode. */
export async function captureLoadStates(
  phone: Phone,
  { endpoint, openScreen, namePrefix = '' }: LoadStatesOptions,
): Promise<void> {
  const { page } = phone;
  const restoreRequests = await phone.failRequests(endpoint);
  const releaseRequests = await phone.holdRequests(endpoint);
  await openScreen();
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await phone.captureScreen(`${namePrefix}loading`);

  await releaseRequests();
  await expect(page.getByLabel('Try again').last()).toBeVisible();
  await phone.captureScreen(`${namePrefix}error`);

  await phone.setAirplaneMode(true);
  await restoreRequests();
  await pressButton(page, 'Try again');
  await expect(page.getByText('No connection').last()).toBeVisible();
  await phone.captureScreen(`${namePrefix}offline`);
}
