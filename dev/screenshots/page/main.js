import '../../preview/fonts.css';
import {createStage} from './createStage';
import {findTextProblems} from './findTextProblems';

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

let stage = null;

window.listSceneIds = () => [...scenesById.keys()];

window.playScene = async (sceneId, variant) => {
  await Promise.all([...document.fonts].map(font => font.load()));
  stage = createStage(variant);
  await scenesById.get(sceneId)(stage);
  await stage.showApp();
  return findTextProblems();
};

window.closeScene = () => stage.close();
