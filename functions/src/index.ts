import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from './createFunctions';

initializeApp();

/** Deployed as the group `rigcall`, so each function's name starts with `rigcall-`. */
export const rigcall = createFunctions({ db: getFirestore(), auth: getAuth(), now: Date.now });
