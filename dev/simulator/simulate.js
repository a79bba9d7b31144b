import {runSimulateCommand} from './runSimulateCommand';

// npm runs scripts in the project root; INIT_CWD is where it was called.
const directory = process.env.INIT_CWD ?? process.cwd();

runSimulateCommand(process.argv.slice(2), directory).then(
  ({exitCode, output}) => {
    (exitCode === 0 ? console.log : console.error)(output);
    process.exitCode = exitCode;
  },
);
