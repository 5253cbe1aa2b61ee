// Prints global.css as compiled for the phone. The arguments are extra class names to include.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import tailwind from '@tailwindcss/postcss';
import postcss from 'postcss';

// The package's ES module build has extensionless imports, which Node cannot resolve.
const { compile } = createRequire(import.meta.url)('react-native-css/compiler');

const extraClassNames = process.argv.slice(2).join(' ');
const source = `${readFileSync('global.css', 'utf8')}\n@source inline('${extraClassNames}');`;
const { css } = await postcss([tailwind()]).process(source, { from: 'global.css' });

process.stdout.write(JSON.stringify(compile(css).stylesheet()));
