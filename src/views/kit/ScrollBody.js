import {ScrollView} from 'react-native';

/** A scrolling column with the screen margin, centered on wide screens. */
const ScrollBody = ({bottomInset = 0, ...scrollViewProps}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[CONTENT_STYLE, {paddingBottom: 16 + bottomInset}]}
    {...scrollViewProps}
  />
);

const CONTENT_STYLE = {
  flexGrow: 1,
  alignSelf: 'center',
  width: '100%',
  maxWidth: 640,
  padding: 16,
  gap: 12,
};

export default ScrollBody;
