import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { assembleServer } from './assemble';
import { defineEndpoints } from './endpoints';
import { readSettings, region, secrets } from './settings';

const server = once(() => assembleServer(initializeApp(), { ...readSettings(), now: Date.now }));

export const { api, media, links, jobs, on } = defineEndpoints(server, {
  region,
  secrets: [secrets.name],
});
