export interface Settings {
  apiKey: string;
  projectId: string;
  appId: string;
  googleWebClientId: string;
}

/** Expo inlines each `process.env.EXPO_PUBLIC_…` at build time, so each is spelled out. */
export function readSettings(): Settings {
  const missing: string[] = [];
  const need = (name: string, value: string | undefined): string => {
    if (!value) missing.push(`EXPO_PUBLIC_${name}`);
    return value ?? '';
  };
  const settings = {
    apiKey: need('FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: need('FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    appId: need('FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    googleWebClientId: need('GOOGLE_WEB_CLIENT_ID', process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID),
  };
  if (missing.length) throw new Error(`This build lacks ${missing.join(', ')}. See .env.example.`);
  return settings;
}
