// STUB: the sos owner replaces this file.
const LocationContent = () => null;

export default LocationContent;
