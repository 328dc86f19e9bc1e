export const SECRET_PLACE = 'Sam’s front door';

const short = value => [Math.floor(value / 256), value % 256];
const long = value => [0, 0, ...short(value)];
const field = (tag, type, count, value) => [
  ...short(tag),
  ...short(type),
  ...long(count),
  ...value,
];
const directory = (...fields) => [...short(fields.length), ...fields.flat(), ...long(0)];
const segment = (marker, body) => Buffer.from([0xff, marker, ...short(body.length + 2), ...body]);

/** A JPEG as a camera would leave it: with an orientation, a GPS block and a comment. */
export function withCameraMetadata(jpeg, orientation = 1) {
  const place = [...Buffer.from(SECRET_PLACE)];
  const [GPS_OFFSET, PLACE_OFFSET] = [38, 56];
  const exif = [
    ...Buffer.from('Exif\0\0MM\0*'),
    ...long(8),
    ...directory(
      field(0x0112, 3, 1, [...short(orientation), 0, 0]),
      field(0x8825, 4, 1, long(GPS_OFFSET)),
    ),
    ...directory(field(0x001c, 7, place.length, long(PLACE_OFFSET))),
    ...place,
  ];
  return Buffer.concat([
    jpeg.subarray(0, 2),
    segment(0xe1, exif),
    segment(0xfe, place),
    jpeg.subarray(2),
  ]);
}

/** A blue picture whose top left quarter is red, or else noise that hardly compresses. */
export async function drawPicture(page, options) {
  const dataUrl = await page.evaluate(({ width, height, type = 'image/jpeg', noise }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const pen = canvas.getContext('2d');
    pen.fillStyle = 'blue';
    pen.fillRect(0, 0, width, height);
    pen.fillStyle = 'red';
    pen.fillRect(0, 0, width / 2, height / 2);
    if (noise) {
      const pixels = pen.createImageData(width, height);
      pixels.data.forEach(
        (_, at) => (pixels.data[at] = at % 4 === 3 || Math.random() < 0.5 ? 255 : 0),
      );
      pen.putImageData(pixels, 0, 0);
    }
    return canvas.toDataURL(type);
  }, options);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** A PNG, 300 wide, with nothing drawn on it. */
export async function clearPicture(page) {
  const dataUrl = await page.evaluate(() => document.createElement('canvas').toDataURL());
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** A picture's size, and the RGBA of one pixel from each quarter. */
export const cornersOf = (page, picture) =>
  page.evaluate(async base64 => {
    const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
    await image.decode();
    const pen = new OffscreenCanvas(2, 2).getContext('2d');
    pen.imageSmoothingEnabled = false;
    pen.drawImage(image, 0, 0, 2, 2);
    return {
      width: image.width,
      height: image.height,
      pixels: [...pen.getImageData(0, 0, 2, 2).data],
    };
  }, picture.toString('base64'));

/** A drawn picture's size, and which of its corners are red. */
export async function lookAt(page, picture) {
  const { pixels, ...size } = await cornersOf(page, picture);
  const corners = ['top left', 'top right', 'bottom left', 'bottom right'];
  return { ...size, red: corners.filter((_, index) => pixels[index * 4] > 200) };
}
