/** The logo on a 100 × 100 canvas: an ear of oats whose stem is a winding route. */
export const LOGO = {
  stemPath: 'M50 50V64C50 80 72 72 72 84C72 94 46 92 33 89',
  stemWidth: 5,
  routeStart: { cx: 27, cy: 87.5, r: 5 },
  /** One grain, with its base at the origin and its tip upwards. */
  grainPath: 'M0 0C-10 -6 -9 -19 0 -28C9 -19 10 -6 0 0Z',
  grainTransforms: [
    'translate(50 31)',
    'translate(46 43) rotate(-50)',
    'translate(54 43) rotate(50)',
    'translate(45 64) rotate(-54)',
    'translate(55 64) rotate(54)',
  ],
} as const;
