import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One id for as long as a screen is open, so that saving twice cannot make two documents. */
export function useNewId(): string {
  return useState<string>(randomUUID)[0];
}
