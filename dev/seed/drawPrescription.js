import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import sharp from 'sharp';

const PRINT = 'font-family="sans-serif" fill="#37474f"';
const INK = 'font-family="serif" font-style="italic" fill="#1f3a68"';

const itemAt = ({ product, qty }, index) => `
  <text x="150" y="${440 + index * 110}" font-size="32" ${INK}>${productLabel(product)}</text>
  <text x="150" y="${478 + index * 110}" font-size="23" ${INK}>${qty} × ${packLabel(product)}. As directed.</text>`;

/** A specimen prescription for `{product, qty}` items, as a JPEG. */
export const drawPrescription = (patientName, date, items) =>
  sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="760" height="1000">
        <rect width="760" height="1000" fill="#fffdf7"/>
        <rect width="760" height="150" fill="#e3efe9"/>
        <path d="M85 50v56M57 78h56" stroke="#2e7d5b" stroke-width="18"/>
        <text x="150" y="74" font-size="32" font-weight="bold" ${PRINT}>Bayview Family Practice</text>
        <text x="150" y="110" font-size="19" ${PRINT}>8 Bayview Road · +1 207 555 0190</text>
        <text x="56" y="225" font-size="19" ${PRINT}>Patient</text>
        <text x="150" y="225" font-size="30" ${INK}>${patientName}</text>
        <text x="56" y="295" font-size="19" ${PRINT}>Date</text>
        <text x="150" y="295" font-size="30" ${INK}>${date.toLocaleDateString('en-GB', { dateStyle: 'long' })}</text>
        <path d="M145 238H704M145 308H704M420 870H704" stroke="#b0bec5" stroke-width="2"/>
        <text x="52" y="440" font-size="56" font-weight="bold" ${PRINT}>Rx</text>
        ${items.map(itemAt).join('')}
        <path d="M440 855c30-90 50-70 30-10s50-70 55-25 30-35 45-5 60-10 110-15" fill="none" stroke="#1f3a68" stroke-width="3"/>
        <text x="420" y="900" font-size="19" ${PRINT}>Dr A. Sesay</text>
        <g transform="rotate(-9 190 850)">
          <rect x="60" y="810" width="260" height="70" rx="8" fill="none" stroke="#c0504d" stroke-width="4"/>
          <text x="190" y="858" text-anchor="middle" font-size="36" font-weight="bold" font-family="sans-serif" fill="#c0504d">SPECIMEN</text>
        </g>
      </svg>`),
  )
    .jpeg()
    .toBuffer();
