import { z } from 'zod';

export interface AppSettings {
  projectId: string;
  apiKey: string;
  region: string;
  linkOrigin: string;
  /** The address of the media function. */
  mediaAddress: string;
}

const setting = (name: string): z.ZodString => z.string(`Set ${name} in .env`).min(1);

/** Expo writes these values into the bundle, and only where they are spelled out in full. */
export function readSettings(): AppSettings {
  const projectId = setting('EXPO_PUBLIC_FIREBASE_PROJECT_ID').parse(
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  );
  const region = setting('EXPO_PUBLIC_REGION').parse(process.env.EXPO_PUBLIC_REGION);
  return {
    projectId,
    region,
    apiKey: setting('EXPO_PUBLIC_FIREBASE_API_KEY').parse(process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    linkOrigin: new URL(
      setting('EXPO_PUBLIC_LINK_ORIGIN').parse(process.env.EXPO_PUBLIC_LINK_ORIGIN),
    ).origin,
    mediaAddress: `https://${region}-${projectId}.cloudfunctions.net/media`,
  };
}
