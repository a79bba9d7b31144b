import {spawnSync} from 'node:child_process';
import {join} from 'node:path';

const runSimulate = path =>
  spawnSync(
    process.execPath,
    ['-r', './dev/registerBabel.js', 'dev/simulator/simulate.js', path],
    {
      cwd: join(__dirname, '../..'),
      encoding: 'utf8',
      env: {...process.env, INIT_CWD: ''},
    },
  );

test('prints one JSON result with an entry for each event', () => {
  const {status, stdout} = runSimulate(
    'dev/simulator/scenarios/ridge-relay.json',
  );

  expect(status).toBe(0);
  expect(JSON.parse(stdout).events).toHaveLength(5);
});

test('fails on an invalid scenario, and names the field', () => {
  const {status, stdout, stderr} = runSimulate('package.json');

  expect({status, stdout}).toEqual({status: 1, stdout: ''});
  expect(stderr).toContain('durationMs');
});
