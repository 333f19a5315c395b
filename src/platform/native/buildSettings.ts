import Config from 'react-native-config';

export interface BuildSettings {
  serverUrl: string;
  sentryDsn: string | undefined;
}

/** Reads the values that the native build compiled in from `.env`. */
export function readBuildSettings(): BuildSettings {
  const serverUrl = Config.SERVER_URL ?? '';
  if (!/^https?:\/\/\S+$/.test(serverUrl)) {
    throw new Error(
      `invalid SERVER_URL in .env: expected an HTTP or HTTPS URL, got "${serverUrl}"`,
    );
  }
  return {
    serverUrl: serverUrl.replace(/\/+$/, ''),
    sentryDsn: Config.SENTRY_DSN,
  };
}
