import {spawnSync} from 'node:child_process';
import {join} from 'node:path';

import {runSimulateCommand} from '../../dev/simulator/runSimulateCommand';

const ROOT_DIRECTORY = join(__dirname, '../..');
const SCENARIO_PATH = 'dev/simulator/scenarios/ridge-relay.json';

test.each([[[SCENARIO_PATH]], [[SCENARIO_PATH, '--baseline']]])(
  'gives one JSON result with an entry for each event, for %j',
  async args => {
    const {exitCode, output} = await runSimulateCommand(args, ROOT_DIRECTORY);

    expect(exitCode).toBe(0);
    expect(JSON.parse(output).events).toHaveLength(5);
  },
);

test.each([
  ['a missing file', ['absent.json'], 1, 'absent.json'],
  ['a file that is not JSON', ['index.js'], 1, 'index.js'],
  ['no path', [], 2, 'Usage'],
  ['an unknown option', [SCENARIO_PATH, '--fast'], 2, 'Usage'],
])('refuses %s', async (_, args, exitCode, expectedText) => {
  expect(await runSimulateCommand(args, ROOT_DIRECTORY)).toEqual({
    exitCode,
    output: expect.stringContaining(expectedText),
  });
});

test('the process fails on an invalid scenario, and names the field', () => {
  const {status, stdout, stderr} = spawnSync(
    'npm',
    ['run', '--silent', 'simulate', '--', 'package.json'],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      // Without Jest's NODE_ENV, the process shares the command's Babel cache.
      env: {...process.env, NODE_ENV: undefined},
    },
  );

  expect({status, stdout}).toEqual({status: 1, stdout: ''});
  expect(stderr).toContain('durationMs');
});
