export const PROJECT_ID = 'demo-hairpin';
export const REGION = 'asia-east2';
export const LOOPBACK = '127.0.0.1';

const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  web: 8081,
  hub: 4400,
  logging: 4500,
  firestoreSocket: 9150,
  /** Where Firestore itself listens while the benchmark's meter has its usual port. */
  meteredFirestore: 8082,
  inspector: 9228,
  eventarc: 9297,
  tasks: 9496,
};

export type Ports = typeof BASE_PORTS;

/** Every port moved by the same amount, so that several stacks can run side by side. */
export function portsAt(offset: number): Ports {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]),
  ) as Ports;
}

export function functionAddress(ports: Ports, name: string): string {
  return `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/${REGION}/${name}`;
}

/** Passkeys need a host name, so the preview is at localhost and not at a bare address. */
export function previewOrigin(ports: Ports): string {
  return `http://localhost:${ports.web}`;
}
