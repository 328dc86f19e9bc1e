import { ACCENTS, colorsFor } from './palette';

const channels = hex => hex.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);

/** Layers from the bottom up, any but the first with an alpha. */
const flatten = layers =>
  layers
    .map(channels)
    .reduce((under, over) =>
      under.map((value, index) => value + (over[index] - value) * (over[3] ?? 1)),
    );

function luminance(layers) {
  const [red, green, blue] = flatten(layers).map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

function contrast(text, ground) {
  const ratio = luminance([text]) / luminance(ground);
  return Math.max(ratio, 1 / ratio);
}

test('the measure matches WCAG’s known figures', () => {
  expect(contrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
  expect(contrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

test.each(Object.keys(ACCENTS))(
  'a tinted %s button shows on the dark page as a card does',
  accent => {
    const { page, card, accentTint } = colorsFor('dark', accent);
    expect(luminance([page, accentTint])).toBeGreaterThan(luminance([card]));
  },
);

describe.each(['light', 'dark'])('%s', scheme => {
  test.each(Object.keys(ACCENTS))('every text pair reaches 4.5:1 with %s', accent => {
    const colors = colorsFor(scheme, accent);
    const named = { ...colors, washTop: colors.wash[0], washEnd: colors.wash[1] };
    const grounds = {
      text: ['page', 'card', 'field', 'card accentTint', 'washTop', 'washEnd'],
      muted: ['page', 'card', 'field', 'card accentTint'],
      accent: ['page', 'card', 'field', 'card accentTint', 'page accentTint', 'onAccent'],
      onAccent: ['accent', 'accent heroDisc', 'error', 'text'],
      success: ['page', 'card'],
      warning: ['page', 'card', 'field'],
      error: ['page', 'card', 'field'],
    };
    const tooFaint = Object.entries(grounds).flatMap(([tone, list]) =>
      list
        .filter(
          ground =>
            contrast(
              named[tone],
              ground.split(' ').map(layer => named[layer]),
            ) < 4.5,
        )
        .map(ground => `${tone} on ${ground}`),
    );
    expect(tooFaint).toEqual([]);
  });
});
