import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';
import type { AuditEntry } from '../../../domain/staff/audit';
import type { Backend } from '../core/server';
import { stored } from '../core/store';

/** Adds an entry to the transaction or batch that makes the change, so neither exists without the other. */
export function auditWithin(
  writer: { set(ref: DocumentReference, data: DocumentData): unknown },
  server: Backend,
  entry: Pick<AuditEntry, 'actorId' | 'action' | 'subject'> &
    Partial<Pick<AuditEntry, 'riderId' | 'link' | 'reason'>>,
): void {
  writer.set(
    server.db.collection('auditLog').doc(),
    stored({ riderId: null, link: null, reason: null, ...entry, createdAt: server.now() }),
  );
}
