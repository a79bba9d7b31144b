import {
  findContractProblems,
  findNativeUses,
} from '../../dev/androidCheck/checkNativeContract';
import {parseKotlinModule} from '../../dev/androidCheck/readKotlinModules';

const WRAPPER = "EarshotLamp.setColor('red'); listen('EarshotLamp.changed');";

const findProblems = (wrapperSource, body = '{ emitEvent("changed") }') =>
  findContractProblems(
    [
      parseKotlinModule(`
        class LampModule(reactContext: Context) : EarshotModule(reactContext, "EarshotLamp") {
          @ReactMethod
          fun setColor(color: String, promise: Promise) ${body}
        }`),
    ],
    findNativeUses(wrapperSource),
  );

test('accepts a wrapper that matches its Kotlin module', () => {
  expect(findProblems(WRAPPER)).toEqual([]);
});

test('finds a wrong argument count', () => {
  expect(findProblems(`${WRAPPER} EarshotLamp.setColor();`)).toEqual([
    'Kotlin does not define EarshotLamp.setColor with argumentCount=0',
  ]);
});

test('finds an event that Kotlin never emits', () => {
  expect(findProblems(`${WRAPPER} listen('EarshotLamp.broke');`)).toEqual([
    'Kotlin does not define event EarshotLamp.broke',
  ]);
});

test('finds an asynchronous method with an expression body', () => {
  expect(findProblems(WRAPPER, '= emitEvent("changed")')).toEqual([
    'EarshotLamp.setColor must return a value if and only if it is synchronous',
  ]);
});
