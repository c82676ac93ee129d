import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { Resvg } from "@resvg/resvg-js";

import { COLOR_TOKENS } from "@/theme/colorTokens";

type IconVariant = {
  /** The width and height of the image, in pixels. */
  size: number;
  /** The logo's width as a fraction of `size`. */
  logoScale: number;
  logoColor: string;
  backgroundColor?: string;
  cornerRadius?: number;
};

const ASSETS_DIRECTORY = path.join(__dirname, "../assets");
const PREVIEW_PAGE_PATH = path.join(__dirname, "../dev/public/index.html");
const { light, dark } = COLOR_TOKENS;

const APP_ICON = { size: 1024, logoScale: 0.62 };
// Android guarantees only a centered circle of 66/108 of the layer, and the logo spans a diagonal.
const ADAPTIVE_ICON = { size: 1024, logoScale: 0.42 };
const SPLASH_ICON = { size: 512, logoScale: 1 };

const ICON_VARIANTS: Record<string, IconVariant> = {
  "icon.png": { ...APP_ICON, logoColor: light.onPrimary, backgroundColor: light.primary },
  "icon-dark.png": { ...APP_ICON, logoColor: dark.primary },
  "icon-tinted.png": { ...APP_ICON, logoColor: "white", backgroundColor: "black" },
  "icon-adaptive.png": { ...ADAPTIVE_ICON, logoColor: light.onPrimary },
  "icon-monochrome.png": { ...ADAPTIVE_ICON, logoColor: "black" },
  "icon-notification.png": { size: 96, logoScale: 0.9, logoColor: "white" },
  "splash-light.png": { ...SPLASH_ICON, logoColor: light.primary },
  "splash-dark.png": { ...SPLASH_ICON, logoColor: dark.primary },
};
const FAVICON: IconVariant = {
  size: 32,
  logoScale: 0.74,
  logoColor: light.onPrimary,
  backgroundColor: light.primary,
  cornerRadius: 7,
};

function renderIcon(logoSvg: string, variant: IconVariant): Buffer {
  const { size, logoScale, logoColor, backgroundColor = "none", cornerRadius = 0 } = variant;
  const margin = (size * (1 - logoScale)) / 2;
  const iconSvg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" color="${logoColor}">
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="${backgroundColor}" />
      <g transform="translate(${margin} ${margin}) scale(${logoScale})">${logoSvg}</g>
    </svg>`;
  return new Resvg(iconSvg, { font: { loadSystemFonts: false } }).render().asPng();
}

const logoSvg = readFileSync(path.join(ASSETS_DIRECTORY, "logo.svg"), "utf8");
for (const [fileName, variant] of Object.entries(ICON_VARIANTS)) {
  writeFileSync(path.join(ASSETS_DIRECTORY, fileName), renderIcon(logoSvg, variant));
}

// The favicon is inline, because Chromium requests a linked one again on every navigation.
const faviconUrl = `data:image/png;base64,${renderIcon(logoSvg, FAVICON).toString("base64")}`;
const previewPage = readFileSync(PREVIEW_PAGE_PATH, "utf8");
writeFileSync(PREVIEW_PAGE_PATH, previewPage.replace(/data:image\/png[^"]*/, faviconUrl));
