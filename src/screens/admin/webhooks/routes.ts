import type { ScreenMap } from '../../../navigation/types';
import type { Webhook } from '../../../redux/api';
import { WebhookDetailScreen } from './WebhookDetailScreen';
import { WebhookFormScreen } from './WebhookFormScreen';
import { WebhooksScreen } from './WebhooksScreen';

export type WebhooksParamList = {
  Webhooks: undefined;
  WebhookDetail: { webhook: Webhook };
  /** Edits `webhook`, or adds one without it. */
  WebhookForm: { webhook: Webhook } | undefined;
};

export const webhooksScreens: ScreenMap<WebhooksParamList> = {
  Webhooks: WebhooksScreen,
  WebhookDetail: WebhookDetailScreen,
  WebhookForm: WebhookFormScreen,
};
