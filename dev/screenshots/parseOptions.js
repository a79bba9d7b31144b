import {parseArgs} from 'node:util';
import {VARIANTS} from './variants';

/**
 * Reads `[filter...] [--variants=light,dark|all]`. A filter is a regular
 * expression for scene ids. Without the option, a filtered run renders `light`
 * and an unfiltered run renders every variant.
 */
export const parseOptions = args => {
  const {values, positionals: filters} = parseArgs({
    args,
    allowPositionals: true,
    options: {variants: {type: 'string'}},
  });
  const knownNames = Object.keys(VARIANTS);
  const selection = values.variants ?? (filters.length > 0 ? 'light' : 'all');
  const variantNames = selection === 'all' ? knownNames : selection.split(',');
  const unknownName = variantNames.find(name => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new RangeError(
      `--variants takes all or ${knownNames}, received "${unknownName}"`,
    );
  }
  return {filters, variantNames};
};
