import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

/** What the functions need from outside. Each entry point hands in its own. */
export interface Server {
  db: Firestore;
  auth: Auth;
  now(): number;
}
