import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';

import {runBaseline} from './baseline/runBaseline';
import {ScenarioError} from './parseScenario';
import {runScenario} from './runScenario';

const USAGE =
  'Usage: npm run --silent simulate -- <scenario.json> [--baseline]';

const readScenario = async path => {
  try {
    // npm runs scripts in the project root; INIT_CWD is where it was called.
    const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
    const text = await readFile(absolutePath, 'utf8');
    return JSON.parse(text.replace(/^\ufeff/, ''));
  } catch (error) {
    throw new ScenarioError(path, error.message);
  }
};

const runCommand = async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {baseline: {type: 'boolean'}},
  });
  if (positionals.length !== 1) {
    console.error(USAGE);
    process.exitCode = 2;
    return;
  }
  const scenario = await readScenario(positionals[0]);
  const {result} = await (values.baseline ? runBaseline : runScenario)(
    scenario,
  );
  console.log(JSON.stringify(result, null, 2));
};

runCommand().catch(error => {
  console.error(error instanceof ScenarioError ? error.message : error);
  process.exitCode = 1;
});
