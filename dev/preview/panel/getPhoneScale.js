// These mirror panel.css.
const PHONE_WIDTH_PX = 360;
const MIN_PHONE_HEIGHT_PX = 700;
const PANEL_AND_MARGIN_WIDTH_PX = 312;
const BEZEL_AND_GAP_WIDTH_PX = 24;
const HEADER_AND_MARGIN_HEIGHT_PX = 84;
const MIN_SCALE = 0.7;

/** Returns the scale at which `phoneCount` phones fit beside the panel. */
export const getPhoneScale = phoneCount => {
  const widthPx =
    (window.innerWidth - PANEL_AND_MARGIN_WIDTH_PX) / phoneCount -
    BEZEL_AND_GAP_WIDTH_PX;
  const heightPx = window.innerHeight - HEADER_AND_MARGIN_HEIGHT_PX;
  return Math.max(
    MIN_SCALE,
    Math.min(1, widthPx / PHONE_WIDTH_PX, heightPx / MIN_PHONE_HEIGHT_PX),
  );
};
