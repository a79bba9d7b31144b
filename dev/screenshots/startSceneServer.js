import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, preview} from 'vite';

/** Bundles the page in `pageDirectory` and serves it on a free loopback port. */
export const startSceneServer = async pageDirectory => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'earshot-scenes-'));
  const deleteOutput = () => rm(outputDirectory, {recursive: true});
  const config = {
    configFile: path.join(__dirname, '../preview/vite.config.mjs'),
    root: pageDirectory,
    logLevel: 'error',
    build: {
      outDir: outputDirectory,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
    },
    preview: {host: '127.0.0.1', port: 0},
  };
  try {
    await build(config);
  } catch (error) {
    await deleteOutput();
    throw error;
  }
  const server = await preview(config);
  return {
    url: server.resolvedUrls.local[0],
    close: () => server.close().then(deleteOutput),
  };
};
