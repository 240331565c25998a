const shade = (id: string, top: string, bottom: string): string =>
  `<linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
  </linearGradient>`;

export const CAMERA = `<svg viewBox="0 0 100 76">
  <defs>
    ${shade('camera-metal', '#E9E6EF', '#B9B4C6')}
    ${shade('camera-grip', '#5C5868', '#3B3845')}
    ${shade('camera-glass', '#6B5CA8', '#221B3D')}
  </defs>
  <rect x="11" y="6" width="14" height="8" rx="2" fill="#D8566B"/>
  <path d="M33 14l5-10a4 4 0 0 1 3-2h18a4 4 0 0 1 3 2l5 10z" fill="#DAD6E3"/>
  <rect x="1" y="12" width="98" height="62" rx="9" fill="url(#camera-metal)"/>
  <rect x="1" y="29" width="98" height="35" fill="url(#camera-grip)"/>
  <rect x="76" y="17" width="15" height="8" rx="2" fill="#3B3845"/>
  <circle cx="50" cy="47" r="26" fill="#2B2833" opacity=".3"/>
  <circle cx="50" cy="45" r="25" fill="url(#camera-metal)"/>
  <circle cx="50" cy="45" r="20" fill="#2B2833"/>
  <circle cx="50" cy="45" r="15" fill="url(#camera-glass)"/>
  <circle cx="50" cy="45" r="6" fill="#17122B"/>
  <circle cx="56" cy="38" r="3.5" fill="#FFFFFF" opacity=".75"/>
</svg>`;

const HOUR_MARKS = Array.from(
  { length: 12 },
  (_, hour) =>
    `<path d="M50 17v${hour % 3 ? 2 : 4}" transform="rotate(${hour * 30} 50 40)"/>`,
).join('');

export const MANTEL_CLOCK = `<svg viewBox="0 0 100 92">
  <defs>
    ${shade('clock-wood', '#A8694A', '#6E3F2C')}
    ${shade('clock-brass', '#F7C869', '#D9922F')}
  </defs>
  <path d="M14 84h12v7H14zM74 84h12v7H74z" fill="#6E3F2C"/>
  <path d="M5 78c8-6 10-18 10-38a35 35 0 0 1 70 0c0 20 2 32 10 38z" fill="url(#clock-wood)"/>
  <rect x="1" y="76" width="98" height="10" rx="3" fill="url(#clock-brass)"/>
  <circle cx="50" cy="40" r="29" fill="url(#clock-brass)"/>
  <circle cx="50" cy="40" r="26" fill="#FFFAF0"/>
  <g stroke="#8A6A55" stroke-width="1.6" stroke-linecap="round">${HOUR_MARKS}</g>
  <path d="M39 33l11 7 14-11" fill="none" stroke="#3B3845" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="50" cy="40" r="2.8" fill="#D8566B"/>
</svg>`;
