import { parseArgs } from 'node:util';

const VARIANT_VALUES = { language: ['en', 'ja'], scheme: ['light', 'dark'], width: ['390', '320'] };

function parseVariantValues(optionName, values) {
  const allowedValues = VARIANT_VALUES[optionName];
  const selectedValues = values[optionName]?.split(',') ?? allowedValues;
  if (!selectedValues.every((value) => allowedValues.includes(value))) {
    throw new Error(`--${optionName} takes ${allowedValues.join(', ')}; got ${values[optionName]}`);
  }
  return selectedValues;
}

export function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      attach: { type: 'boolean' },
      language: { type: 'string' },
      scheme: { type: 'string' },
      width: { type: 'string' },
    },
  });
  return {
    shouldAttach: Boolean(values.attach),
    filters: positionals,
    languages: parseVariantValues('language', values),
    colorSchemes: parseVariantValues('scheme', values),
    widths: parseVariantValues('width', values).map(Number),
  };
}
