import { AppState } from 'react-native';

/**
 * Hands a finished file to the system. It is a step of its own because its promise says nothing:
 * it resolves alike for sent and cancelled, and only once the system's sheet has closed.
 */
export type Delivery = () => Promise<void>;

export interface FileContent {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/**
 * Calls `record` once the system has taken the file: when its sheet has closed without an error, or the user has
 * left the app through it. They may not come back before the app is ended, so the promise alone will not do.
 */
export function onHandover(deliver: Delivery, record: () => Promise<unknown>): Delivery {
  return () => {
    const delivered = deliver();
    new Promise<void>((taken, failed) => {
      const leaving = AppState.addEventListener('change', (status) => status === 'background' && taken());
      delivered.then(taken, failed).finally(() => leaving.remove());
    })
      .then(record)
      // The delivery reports its own failure, and has worked even if storage is too full to remember it.
      .catch(() => {});
    return delivered;
  };
}
