const PALETTES = [
  { background: "#9cc7d9", skin: "#f0c6a4", hair: "#8a4b25", shirt: "#c8553d" },
  { background: "#e8d49a", skin: "#b57a53", hair: "#221a16", shirt: "#2d6a8a" },
  { background: "#b9d3a8", skin: "#f3d3bb", hair: "#d9d9d9", shirt: "#5b4a8a" },
];

/** Returns one portrait per palette, as SVG data URIs that stand in for photos. */
export function drawPortraits(): string[] {
  return PALETTES.map(({ background, skin, hair, shirt }) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="512" height="512">
      <rect width="100" height="100" fill="${background}"/>
      <ellipse cx="50" cy="106" rx="40" ry="32" fill="${shirt}"/>
      <ellipse cx="50" cy="42" rx="26" ry="28" fill="${hair}"/>
      <rect x="42" y="62" width="16" height="20" rx="8" fill="${skin}"/>
      <ellipse cx="50" cy="50" rx="20" ry="22" fill="${skin}"/>
      <g fill="#2b2118"><circle cx="42" cy="47" r="2.2"/><circle cx="58" cy="47" r="2.2"/></g>
      <path d="M42 58q8 7 16 0" fill="none" stroke="#7a2e22" stroke-width="2" stroke-linecap="round"/>
    </svg>`;
    return `data:image/svg+xml;base64,${Buffer.from(svg).toString("base64")}`;
  });
}
