import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  checkAutolinking,
  checkCodegen,
  checkHermesBytecode,
  checkReleaseBundle,
} from './buildChecks';
import {checkAndroidSources} from './checkAndroidSources';
import {checkNativeContract} from './checkNativeContract';

// Each check returns its problems, or throws if the tool that it runs fails.
const CHECKS_BY_TITLE = {
  'Wrappers match the Kotlin modules': checkNativeContract,
  'Own classes and resources resolve': checkAndroidSources,
  'Libraries autolink': checkAutolinking,
  'Codegen accepts the libraries': checkCodegen,
  'Metro bundles the release without dev/ or test/': checkReleaseBundle,
  'hermesc compiles the bundle': checkHermesBytecode,
};

const collectProblems = (runCheck, outputDirectory) => {
  try {
    return runCheck(outputDirectory);
  } catch (error) {
    return [`${error.message}\n${error.stdout ?? ''}`];
  }
};

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'earshot-android-'));
for (const [title, runCheck] of Object.entries(CHECKS_BY_TITLE)) {
  const problems = collectProblems(runCheck, outputDirectory);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${title}`);
  problems.forEach(problem => console.log(`     ${problem}`));
  if (problems.length > 0) {
    process.exitCode = 1;
  }
}
rmSync(outputDirectory, {recursive: true});
