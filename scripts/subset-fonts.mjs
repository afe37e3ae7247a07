// Cuts the app's three fonts from the installed packages. Plain JavaScript, because Metro's configuration runs it.
import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const inProject = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const ICON_PACKAGE = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_LIST = inProject('assets/icons.json');

// Latin with its accents and Vietnamese, punctuation and currency. The system's font draws every other script.
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x1a0, 0x1b0],
  [0x218, 0x21b],
  [0x300, 0x327],
  [0x1ea0, 0x1ef9],
  [0x2000, 0x206f],
  [0x20ac, 0x20ac],
];

function iconCodes() {
  const known = require(`${ICON_PACKAGE}/glyphmaps/Ionicons.json`);
  return Object.entries(require(ICON_LIST)).map(([name, code]) => {
    if (known[name] !== code)
      throw new Error(`In assets/icons.json, "${name}" must be ${known[name] ?? 'an Ionicon'}.`);
    return code;
  });
}

const textCodes = () =>
  TEXT_RANGES.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, at) => first + at));

const FONTS = {
  regular: ['@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf', textCodes],
  bold: ['@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf', textCodes],
  icons: [`${ICON_PACKAGE}/Fonts/Ionicons.ttf`, iconCodes],
};

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

mkdirSync(inProject('assets/fonts'), { recursive: true });
for (const [name, [module, codes]] of Object.entries(FONTS)) {
  const [source, target] = [require.resolve(module), inProject(`assets/fonts/${name}.ttf`)];
  if (
    [source, ICON_LIST, fileURLToPath(import.meta.url)].every((input) => changedAt(input) < changedAt(target))
  )
    continue;
  const options = {
    targetFormat: 'truetype',
    keepFeatures: ['kern', 'mark', 'mkmk', 'ccmp'],
    noHinting: true,
  };
  writeFileSync(
    target,
    await require('subset-font')(readFileSync(source), String.fromCodePoint(...codes()), options),
  );
}
