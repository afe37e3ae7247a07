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
