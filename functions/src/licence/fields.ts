import type { Backend } from '../core/server';

/** What is stored of a question, a tip or a lesson. */
export function dated<Content>(server: Backend, content: Content): Content & { updatedAt: number } {
  return { ...content, updatedAt: server.now() };
}
