import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Server } from '~/functions/src/server';

/** Opens a Firebase project with the operator's application default credentials. */
export function openProject(projectId: string): Pick<Server, 'db' | 'auth'> {
  const app = initializeApp({ projectId }, projectId);
  return { db: getFirestore(app), auth: getAuth(app) };
}
