import AppText from './AppText';

const SectionLabel = props => (
  <AppText
    role="heading"
    variant="secondary"
    tone="secondaryText"
    isBold
    {...props}
  />
);

export default SectionLabel;
