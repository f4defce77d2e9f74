import { packLabel } from '@ambervial/domain/products/packLabel';
import sharp from 'sharp';

const carton = (product, color) => `
  <path d="M60 70l34-28h330l-34 28z" fill="#fff" stroke="#d5d9dc"/>
  <path d="M390 70l34-28v170l-34 28z" fill="${color}"/>
  <path d="M390 70l34-28v170l-34 28z" opacity=".25"/>
  <rect x="60" y="70" width="330" height="170" fill="#fff" stroke="#d5d9dc"/>
  <path d="M60 70h330v70q-165 50-330 10z" fill="${color}"/>
  <text x="80" y="124" font-size="36" font-weight="bold" fill="#fff">${product.name}</text>
  <text x="80" y="200" font-size="28" font-weight="bold" fill="${color}">${product.strength}</text>
  <text x="80" y="225" font-size="16" fill="#546e7a">${packLabel(product)}</text>
  <circle cx="345" cy="200" r="22" fill="${color}" opacity=".25"/>
  <path d="M331 214l28-28" stroke="#fff" stroke-width="4"/>`;

const bottle = (product, color) => `
  <rect x="212" y="44" width="56" height="30" fill="#7a4210"/>
  <rect x="204" y="18" width="72" height="34" rx="6" fill="#fff" stroke="#c5cace"/>
  <rect x="160" y="66" width="160" height="178" rx="28" fill="#8d4e14"/>
  <rect x="160" y="108" width="160" height="108" fill="#fff"/>
  <rect x="160" y="108" width="160" height="50" fill="${color}"/>
  <g text-anchor="middle" font-weight="bold">
    <text x="240" y="141" font-size="20" fill="#fff">${product.name.split(' ')[0]}</text>
    <text x="240" y="193" font-size="18" fill="${color}">${product.strength}</text>
  </g>`;

/** An invented pack of a product, as a PNG. */
export const drawPack = (product, color) =>
  sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="480" height="270" font-family="sans-serif">
        <rect width="480" height="270" fill="#fff"/>
        <ellipse cx="240" cy="243" rx="${product.packSize > 1 ? 200 : 105}" ry="10" opacity=".1"/>
        ${(product.packSize > 1 ? carton : bottle)(product, color)}
      </svg>`),
  )
    .png()
    .toBuffer();
