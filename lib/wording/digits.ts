/** The zeros of the scripts whose keypads have digits of their own. Full-width ones are normalised. */
const ZEROS = [
  0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
];

function digitValue(character: string): number {
  const code = character.charCodeAt(0);
  return code - (ZEROS.find((zero) => code >= zero && code < zero + 10) ?? NaN);
}

/** NaN unless the text is digits alone, in any script. */
export function wholeNumberFrom(text: string): number {
  const digits = [...text.normalize('NFKC').trim()].map(digitValue);
  return digits.length > 0 ? digits.reduce((number, digit) => number * 10 + digit) : NaN;
}
