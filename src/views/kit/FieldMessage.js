import AppText from './AppText';

/** The line under an input: its `error` if there is one, else its `hint`. */
const FieldMessage = ({error, hint, isCentered}) =>
  error || hint ? (
    <AppText
      variant="secondary"
      tone={error ? 'danger' : 'secondaryText'}
      aria-live={error ? 'polite' : 'off'}
      isCentered={isCentered}
    >
      {error || hint}
    </AppText>
  ) : null;

export default FieldMessage;
