import { Refusal } from '@/lib/rules/refusal';

export function shareText(text: string): Promise<void> {
  return navigator.clipboard.writeText(text).catch(() => {
    throw new Refusal("The browser didn't allow copying. Try again, or select the text and copy it.");
  });
}
