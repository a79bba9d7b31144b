import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';

import {runBaseline} from './baseline/runBaseline';
import {ScenarioError} from './parseScenario';
import {runScenario} from './runScenario';

const USAGE =
  'Usage: npm run --silent simulate -- <scenario.json> [--baseline]';
const BYTE_ORDER_MARK = /^\ufeff/;

const readScenario = async path => {
  try {
    const text = await readFile(path, 'utf8');
    return JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  } catch (error) {
    throw new ScenarioError(path, error.message);
  }
};

const parseOptions = args => {
  const {values, positionals} = parseArgs({
    args,
    strict: false,
    options: {baseline: {type: 'boolean'}},
  });
  const {baseline, ...unknownOptions} = values;
  return positionals.length === 1 && Object.keys(unknownOptions).length === 0
    ? {path: positionals[0], runModel: baseline ? runBaseline : runScenario}
    : null;
};

/**
 * Resolves to `{exitCode, output}`. `output` is the JSON result if `exitCode`
 * is 0, else the reason. A relative path in `args` starts at `directory`.
 */
export const runSimulateCommand = async (args, directory) => {
  const options = parseOptions(args);
  if (!options) {
    return {exitCode: 2, output: USAGE};
  }
  try {
    const scenario = await readScenario(resolve(directory, options.path));
    const {result} = await options.runModel(scenario);
    return {exitCode: 0, output: JSON.stringify(result, null, 2)};
  } catch (error) {
    if (!(error instanceof ScenarioError)) {
      throw error;
    }
    return {exitCode: 1, output: error.message};
  }
};
