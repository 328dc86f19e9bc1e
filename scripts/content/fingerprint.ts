import { hash } from 'node:crypto';

export const fingerprint = (value: unknown) => hash('sha256', JSON.stringify(value)).slice(0, 12);
