import CompassScreen from './CompassScreen';

const sosScreens = {Compass: CompassScreen};

export default sosScreens;
