import RecordingsScreen from './RecordingsScreen';

const walkieScreens = {Recordings: RecordingsScreen};

export default walkieScreens;
