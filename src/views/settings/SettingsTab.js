// STUB: shell
const SettingsTab = () => null;

export default SettingsTab;
