import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Returns a function that gives the headers of a creating request. While the form is mounted, the same `body` gets the
 * same key, so a double tap or a retry after a lost response creates one resource.
 */
export function useIdempotencyHeaders(): (body: object) => { 'Idempotency-Key': string } {
  const [keysByBody] = useState(() => new Map<string, string>());
  return (body) => {
    const json = JSON.stringify(body);
    const key = keysByBody.get(json) ?? randomUUID();
    keysByBody.set(json, key);
    return { 'Idempotency-Key': key };
  };
}
