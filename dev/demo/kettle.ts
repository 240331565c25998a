import sharp from 'sharp';

const KETTLE = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 480 360">
  <linearGradient id="steel"><stop stop-color="#8d949c"/><stop offset=".3" stop-color="#f4f6f8"/><stop offset=".65" stop-color="#b4bac1"/><stop offset="1" stop-color="#767d86"/></linearGradient>
  <rect width="480" height="360" fill="#dfe9e6"/>
  <rect y="270" width="480" height="90" fill="#c9a578"/>
  <ellipse cx="238" cy="308" rx="104" ry="12" opacity=".2"/>
  <path d="M284 104c74-14 82 22 74 68-5 30-22 54-48 66" fill="none" stroke="#26282c" stroke-width="20" stroke-linecap="round"/>
  <path d="M182 98l-52-6c4 20 22 46 42 62z" fill="#a3aab2"/>
  <path d="M180 92h108c14 56 26 126 26 186H154c0-60 12-130 26-186z" fill="url(#steel)"/>
  <path d="M180 94c8-24 100-24 108 0z" fill="#33363b"/>
  <rect x="219" y="60" width="30" height="18" rx="8" fill="#26282c"/>
  <rect x="258" y="140" width="20" height="104" rx="10" fill="#7cc0ee" stroke="#565d66" stroke-width="3"/>
  <rect x="146" y="276" width="176" height="30" rx="11" fill="#26282c"/>
  <circle cx="296" cy="291" r="5" fill="#ff8a3c"/>
</svg>`;

let picture: Promise<Buffer> | undefined;

export function kettlePicture(): Promise<Buffer> {
  return (picture ??= sharp(Buffer.from(KETTLE)).jpeg().toBuffer());
}
