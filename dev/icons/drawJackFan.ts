/** Each path fills a 100 × 100 box. Listed from the back of the fan to the front. */
const SUITS = [
  { color: "#C26400", path: "M50 0Q67 28 89 50Q67 72 50 100Q33 72 11 50Q33 28 50 0Z" },
  {
    color: "#C62828",
    path: "M50 96C38 77 3 57 3 31C3 15 14 5 27 5C38 5 46 12 50 23C54 12 62 5 73 5C86 5 97 15 97 31C97 57 62 77 50 96Z",
  },
  {
    color: "#1F7A3D",
    path: "M50 0C61 19 95 36 95 59C95 72 85 81 73 81C65 81 58 77 54 71C55 84 59 92 67 100H33C41 92 45 84 46 71C42 77 35 81 27 81C15 81 5 72 5 59C5 36 39 19 50 0Z",
  },
  {
    color: "#1B1F1D",
    path: "M38 43A23 23 0 1 1 62 43A23 23 0 1 1 54 70C55 84 59 92 67 100H33C41 92 45 84 46 70A23 23 0 1 1 38 43Z",
  },
];

const CARD_ANGLES = [-28, -10, 8, 26];
const CARD_OUTLINE = '<rect width="350" height="500" rx="40"/>';

type Suit = (typeof SUITS)[number];

function drawFace({ path }: Suit, color: string, isFrontCard: boolean): string {
  const centreSuit = `<path transform="translate(88 215) scale(1.9)" d="${path}"/>`;
  return `<g fill="${color}">
    <text x="68" y="112" text-anchor="middle" font-family="Fraunces" font-size="116">J</text>
    <path transform="translate(28 146) scale(0.74)" d="${path}"/>
    ${isFrontCard ? centreSuit : ""}
  </g>`;
}

/** Rotates the cards about a common pivot, and centres the result on the origin. */
function drawFan(drawCard: (suit: Suit, isFrontCard: boolean) => string): string {
  return SUITS.map((suit, index) => {
    const transform = `translate(4 364) rotate(${CARD_ANGLES[index]}) translate(-175 -640)`;
    return `<g transform="${transform}">${drawCard(suit, index === SUITS.length - 1)}</g>`;
  }).join("");
}

/** Returns SVG content about 860 units wide, centred on the origin. */
export function drawJackFan(): string {
  const cards = drawFan(
    (suit, isFrontCard) => `
      <g fill="url(#paper)" filter="url(#shadow)">${CARD_OUTLINE}</g>
      ${drawFace(suit, suit.color, isFrontCard)}`,
  );
  return `
    <linearGradient id="paper" x2="0" y2="1">
      <stop stop-color="#FFFDF8"/><stop offset="1" stop-color="#F1EADA"/>
    </linearGradient>
    <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
      <feDropShadow dx="-5" dy="8" stdDeviation="11" flood-color="#04140E" flood-opacity="0.38"/>
    </filter>
    ${cards}`;
}

/** The fan in one colour, with transparent faces and gaps, for Android's themed icons. */
export function drawMonochromeJackFan(): string {
  const cards = drawFan(
    (suit, isFrontCard) => `
      <g fill="white" stroke="black" stroke-width="32" paint-order="stroke">${CARD_OUTLINE}</g>
      ${drawFace(suit, "black", isFrontCard)}`,
  );
  return `
    <mask id="cards">${cards}</mask>
    <rect x="-512" y="-512" width="1024" height="1024" fill="white" mask="url(#cards)"/>`;
}
