import {useAnnouncement} from '../hooks/useAnnouncement';
import AppText from './AppText';

/** The line under an input: its `error` if there is one, else its `hint`. */
const FieldMessage = ({error, hint, isCentered}) => {
  useAnnouncement(error);
  return error || hint ? (
    <AppText
      variant="secondary"
      tone={error ? 'danger' : 'secondaryText'}
      isCentered={isCentered}
    >
      {error || hint}
    </AppText>
  ) : null;
};

export default FieldMessage;
