const WIDTH_PX = 4000;
const HEIGHT_PX = 3000;
const RIDGE_COLORS = ['#8E7FA8', '#5C5C8A', '#363F66', '#1D2742'];
const RIDGE_POINT_COUNT = 12;

const drawRidge = (context, color, ridgeIndex) => {
  const baseY = HEIGHT_PX * (0.52 + ridgeIndex * 0.13);
  context.fillStyle = color;
  context.beginPath();
  context.moveTo(0, HEIGHT_PX);
  for (let index = 0; index <= RIDGE_POINT_COUNT; index++) {
    const x = (index * WIDTH_PX) / RIDGE_POINT_COUNT;
    context.lineTo(x, baseY - Math.random() * HEIGHT_PX * 0.18);
  }
  context.lineTo(WIDTH_PX, HEIGHT_PX);
  context.fill();
};

/** Returns a 12-megapixel JPEG file of mountains, different each time. */
export const drawSamplePhoto = async () => {
  const canvas = new OffscreenCanvas(WIDTH_PX, HEIGHT_PX);
  const context = canvas.getContext('2d');
  const sky = context.createLinearGradient(0, 0, 0, HEIGHT_PX * 0.6);
  sky.addColorStop(0, '#6FA3D6');
  sky.addColorStop(1, '#FBC89B');
  context.fillStyle = sky;
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  context.fillStyle = '#FFF3D6';
  context.arc(WIDTH_PX * 0.7, HEIGHT_PX * 0.3, 240, 0, 2 * Math.PI);
  context.fill();
  RIDGE_COLORS.forEach((color, index) => drawRidge(context, color, index));
  const blob = await canvas.convertToBlob({type: 'image/jpeg'});
  return new File([blob], 'photo.jpg', {type: blob.type});
};
