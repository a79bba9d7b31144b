const settingsScreens = {};

export default settingsScreens;
