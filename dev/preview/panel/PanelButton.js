/** With `isOn`, a switch; otherwise a plain button. `icon` is a Material name. */
const PanelButton = ({icon, label, isOn, ...buttonProps}) => (
  <button type="button" aria-pressed={isOn} {...buttonProps}>
    <span className="icon" aria-hidden>
      {icon}
    </span>
    {label}
  </button>
);

export default PanelButton;
