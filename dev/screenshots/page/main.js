import '../../preview/phone/phonePage.css';
import {createSceneDriver} from './createSceneDriver';
import {findTextProblems} from './findTextProblems';

const SCENE_TIMEOUT_MS = 120000;

const sceneModules = import.meta.glob('../scenes/*Scenes.js', {eager: true});

const scenesById = new Map(
  Object.entries(sceneModules).flatMap(([modulePath, {default: scenes}]) => {
    const [, area] = modulePath.match(/(\w+)Scenes\.js$/);
    return Object.entries(scenes).map(([name, playScene]) => [
      `${area}/${name}`,
      playScene,
    ]);
  }),
);

const rejectOnTimeout = () =>
  new Promise((resolve, reject) =>
    setTimeout(
      reject,
      SCENE_TIMEOUT_MS,
      new Error(
        `Scene exceeded timeoutMs=${SCENE_TIMEOUT_MS}. A promise that needs virtual time must go through driver.awaitResult`,
      ),
    ),
  );

let driver = null;

window.listSceneIds = () => [...scenesById.keys()];

window.playScene = async (sceneId, variant) => {
  await Promise.all([...document.fonts].map(font => font.load()));
  driver = createSceneDriver(variant);
  await Promise.race([scenesById.get(sceneId)(driver), rejectOnTimeout()]);
  await driver.showApp();
  return findTextProblems();
};

window.closeScene = () => driver.close();
