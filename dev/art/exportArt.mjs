// Renders every PNG in assets/ from the SVGs in this directory.
// Usage: node dev/art/exportArt.mjs
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

import {Resvg} from '@resvg/resvg-js';

const artDirectory = path.dirname(fileURLToPath(import.meta.url));
const assetsDirectory = path.join(artDirectory, '../../assets');

const POSES = ['default', 'listening', 'celebrating', 'asleep'];
const DENSITY_SUFFIXES = {1: '', 2: '@2x', 3: '@3x'};
const MASCOT_WIDTH = 180;
const SKYLINE_WIDTH = 390;
const ICON_WIDTH = 1024;

const DEFINITIONS = `
  <filter id="outline">
    <feGaussianBlur in="SourceAlpha" stdDeviation="2.4"/>
    <feColorMatrix values="0 0 0 0 .86  0 0 0 0 .96  0 0 0 0 1  0 0 0 22 -1.6"/>
    <feMerge><feMergeNode/><feMergeNode in="SourceGraphic"/></feMerge>
  </filter>
  <filter id="silhouette" color-interpolation-filters="sRGB">
    <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 0 -4 3.4 0"/>
    <feComposite operator="in" in2="SourceAlpha"/>
  </filter>
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#39B8FF"/><stop offset="1" stop-color="#8FD9FF"/>
  </linearGradient>
  <linearGradient id="fade">
    <stop stop-color="#000"/><stop offset=".55" stop-color="#777"/>
  </linearGradient>
  <mask id="fade-left">
    <rect width="390" height="150" fill="url(#fade)"/>
  </mask>`;

function readSource(fileName) {
  return readFileSync(path.join(artDirectory, fileName), 'utf8');
}

function createSvg(content, width = 100, height = 100) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"><defs>${DEFINITIONS}</defs>${content}</svg>`;
}

/** Returns a square SVG of 208 units with the mascot centered at `scale`. */
function createMascotSvg({
  pose = 'default',
  scale = 1,
  filter,
  background = '',
}) {
  // The silhouette filter cuts out pale areas, which suits only eye and wing.
  const bellyRule = filter === 'silhouette' ? '#belly {fill: #000}' : '';
  const offset = (208 * (1 - scale)) / 2;
  return createSvg(
    `<style>.pose {display: none} .pose.${pose} {display: inline} ${bellyRule}</style>
    ${background}
    <g transform="translate(${offset} ${offset}) scale(${scale})" ${filter ? `filter="url(#${filter})"` : ''}>
      ${readSource('mascot.svg')}
    </g>`,
    208,
    208,
  );
}

function writePng(relativePath, svg, width) {
  const options = {
    fitTo: {mode: 'width', value: width},
    font: {loadSystemFonts: false},
  };
  const outputPath = path.join(assetsDirectory, relativePath);
  mkdirSync(path.dirname(outputPath), {recursive: true});
  writeFileSync(outputPath, new Resvg(svg, options).render().asPng());
}

function writeDensities(name, svg, width) {
  for (const [density, suffix] of Object.entries(DENSITY_SUFFIXES)) {
    writePng(`images/${name}${suffix}.png`, svg, width * Number(density));
  }
}

function exportMascots() {
  for (const pose of POSES) {
    const outlinedSvg = createMascotSvg({pose, filter: 'outline'});
    writeDensities(`mascot-${pose}`, createMascotSvg({pose}), MASCOT_WIDTH);
    writeDensities(`mascot-${pose}-outlined`, outlinedSvg, MASCOT_WIDTH);
  }
}

function exportSkylines() {
  const skylineSvg = readSource('skyline.svg');
  const fadedSvg = createSvg(
    `<style>#sun {display: none}</style>
    <circle cx="340" cy="24" r="22" fill="#FFCB3A"/>
    <g mask="url(#fade-left)">${skylineSvg}</g>`,
    390,
    150,
  );
  writeDensities('skyline', skylineSvg, SKYLINE_WIDTH);
  writeDensities('skyline-faded', fadedSvg, SKYLINE_WIDTH);
}

function exportIcons() {
  const background = '<rect width="208" height="208" fill="url(#sky)"/>';
  // Android masks an adaptive icon to its central 66 of 108 units.
  const adaptiveScale = 0.52;
  const icons = {
    'icon.png': {scale: 0.8, background},
    'adaptive-icon.png': {scale: adaptiveScale},
    'adaptive-icon-monochrome.png': {
      scale: adaptiveScale,
      filter: 'silhouette',
    },
    'splash-icon.png': {scale: 0.8, filter: 'outline'},
  };
  for (const [fileName, options] of Object.entries(icons)) {
    writePng(fileName, createMascotSvg(options), ICON_WIDTH);
  }
  writePng(
    'notification-icon.png',
    createMascotSvg({filter: 'silhouette'}),
    96,
  );
}

exportMascots();
exportSkylines();
exportIcons();
