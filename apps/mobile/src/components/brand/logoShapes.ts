/** A location pin that is also a dog's head, in a 100 × 100 box. App icons are rendered from it. */
export const logoShapes = {
  head: 'M50 17C65 17 75 28 75 43 75 59 63 73 54 84Q50 88.5 46 84C37 73 25 59 25 43 25 28 35 17 50 17Z',
  ears: 'M37 19C27 15 17 24 13 36 9 48 12 56 18 56 25 56 28 47 29.5 38 31 30 33 24 37 19ZM63 19C73 15 83 24 87 36 91 48 88 56 82 56 75 56 72 47 70.5 38 69 30 67 24 63 19Z',
  face: 'M40 38.5A3.6 4 0 1 0 40 46.5 3.6 4 0 1 0 40 38.5ZM60 38.5A3.6 4 0 1 0 60 46.5 3.6 4 0 1 0 60 38.5ZM50 54C44 54 42 56 42.5 59 43 62 47 65 50 65S57 62 57.5 59C58 56 56 54 50 54Z',
} as const;

export const logoColors = {
  background: '#0F766E',
  head: '#FFF4E2',
  ears: '#FF9A57',
  face: '#0B4F4A',
} as const;
