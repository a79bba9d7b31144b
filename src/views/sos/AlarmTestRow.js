// STUB: the sos owner replaces this file.
const AlarmTestRow = () => null;

export default AlarmTestRow;
