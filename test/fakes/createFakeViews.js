/** Native views that draw nothing. `scanCode` feeds the mounted QR camera. */
export const createFakeViews = () => {
  const views = {
    cameraProps: null,
    QrCamera: props => {
      views.cameraProps = props;
      return null;
    },
    scanCode: text => views.cameraProps.onCode(text),
  };
  return views;
};
