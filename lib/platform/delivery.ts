/**
 * Hands a finished file to the system. It is a step of its own because its promise says nothing: it resolves alike
 * for sent and cancelled, and only once the system's sheet has closed. `onTaken` is called once, unless the system
 * fails or says that the user cancelled.
 */
export type Delivery = (onTaken?: () => void) => Promise<void>;

export interface FileContent {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** Calls `record` once the system has taken the file. The delivery has worked even if storage is too full for that. */
export function onHandover(deliver: Delivery, record: () => Promise<unknown>): Delivery {
  return () => deliver(() => record().catch(() => {}));
}
