const checkScreens = {};

export default checkScreens;
