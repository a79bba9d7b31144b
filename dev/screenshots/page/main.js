import '../../preview/phone/phonePage.css';
import {createStage} from './createStage';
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
        `Scene exceeded timeoutMs=${SCENE_TIMEOUT_MS}. A promise that needs virtual time must go through stage.awaitResult`,
      ),
    ),
  );

let stage = null;

window.listSceneIds = () => [...scenesById.keys()];

window.playScene = async (sceneId, variant) => {
  await Promise.all([...document.fonts].map(font => font.load()));
  stage = createStage(variant);
  await Promise.race([scenesById.get(sceneId)(stage), rejectOnTimeout()]);
  await stage.showApp();
  return findTextProblems();
};

window.closeScene = () => stage.close();
