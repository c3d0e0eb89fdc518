// A drawn pump skid with a row of identical breakers, as a camera source for tracking tests and benchmarks.
import { mkdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Point } from '@nearhand/shared/marks';
import execa from 'execa';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from '../stack/environment';

/** The only yellow object in the scene, which lets a test locate it from video pixels. */
const TARGET_BOLT = { x: 480, y: 400 };
const SCENE_SIZE = { width: 1000, height: 760 };

const CROP_FILTERS = {
  still: 'crop=640:480',
  // Pans diagonally and holds at each end.
  moving: "crop=640:480:'180+110*clip(2*sin(2*PI*t/6),-1,1)':'140+50*clip(2*sin(2*PI*t/6),-1,1)'",
};

function repeatMarkup(count: number, buildMarkup: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => buildMarkup(index)).join('');
}

function buildSceneSvg(): string {
  const breakers = repeatMarkup(7, (index) => {
    const x = 560 + 42 * index;
    return `<rect x="${x}" y="190" width="36" height="84" rx="3" fill="#e8e8e4"/>
      <rect x="${x + 10}" y="228" width="16" height="30" rx="2" fill="#22262b"/>
      <text x="${x + 18}" y="214" font-size="17" fill="#22262b">Q${index + 1}</text>`;
  });
  const bolts = repeatMarkup(8, (index) => {
    const x = 400 + 80 * Math.cos((index * Math.PI) / 4);
    const y = 400 + 80 * Math.sin((index * Math.PI) / 4);
    return `<circle cx="${x}" cy="${y}" r="12" fill="#c9ced3" stroke="#1d3b2b" stroke-width="3"/>`;
  });
  const fins = repeatMarkup(
    6,
    (index) => `<rect x="610" y="${346 + 22 * index}" width="130" height="8" fill="#1c4059"/>`,
  );
  const wallSeams = repeatMarkup(
    8,
    (index) => `<rect x="${60 + 125 * index}" width="3" height="560" fill="#59616b"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_SIZE.width}" height="${SCENE_SIZE.height}"
      font-family="sans-serif" font-weight="bold" text-anchor="middle">
    <rect width="100%" height="100%" fill="#6b747f"/>${wallSeams}
    <rect y="560" width="100%" height="200" fill="#454b53"/>
    <rect x="200" y="500" width="680" height="62" fill="#262a2f"/>
    <rect x="368" width="64" height="320" fill="#9aa1a9"/><rect x="346" y="230" width="108" height="22" fill="#bcc2c8"/>
    <rect y="372" width="310" height="56" fill="#9aa1a9"/><rect x="240" y="352" width="20" height="96" fill="#bcc2c8"/>
    <circle cx="300" cy="210" r="36" fill="#f4f4f2" stroke="#22262b" stroke-width="6"/>
    <path d="M300 210l18-20M336 210h32" stroke="#22262b" stroke-width="5"/>
    <rect x="546" y="176" width="316" height="112" rx="6" fill="#343a42"/>${breakers}
    <rect x="490" y="384" width="110" height="34" fill="#bcc2c8"/>
    <rect x="590" y="324" width="260" height="176" rx="20" fill="#2c6085"/>${fins}
    <rect x="756" y="370" width="80" height="52" rx="3" fill="#dfe3e6"/>
    <text x="796" y="402" font-size="15" fill="#22262b">PMP-014</text>
    <circle cx="400" cy="400" r="108" fill="#3f7f59"/><circle cx="400" cy="400" r="48" fill="#2c5e41"/>${bolts}
    <circle cx="${TARGET_BOLT.x}" cy="${TARGET_BOLT.y}" r="11" fill="#ffe600"/>
  </svg>`;
}

export function renderEquipmentScene(): Promise<Buffer> {
  return sharp(Buffer.from(buildSceneSvg())).png().toBuffer();
}

/** Renders a looping 640×480 video of the scene and returns the Chromium flag that makes it the camera. */
export async function getEquipmentCameraFlag(motion: keyof typeof CROP_FILTERS = 'still'): Promise<string> {
  const path = join(ROOT_DIRECTORY, '.local/test', `equipment-${motion}.y4m`);
  // The rename is atomic, so a browser in another worker never reads a partial file.
  const temporaryPath = `${path}.${process.pid}`;
  await mkdir(dirname(path), { recursive: true });
  const input = ['-f', 'image2pipe', '-framerate', '15', '-i', '-'];
  const filter = `loop=-1:1,setpts=N/15/TB,${CROP_FILTERS[motion]},format=yuv420p`;
  const output = ['-frames:v', motion === 'moving' ? '90' : '2', '-f', 'yuv4mpegpipe', '-y', temporaryPath];
  await execa('ffmpeg', ['-v', 'error', ...input, '-vf', filter, ...output], {
    input: await renderEquipmentScene(),
  });
  await rename(temporaryPath, path);
  return `--use-file-for-fake-video-capture=${path}`;
}

/** The normalised center of the yellow bolt in an encoded `image`, found independently of the tracker. */
export async function findTargetBolt(image: Buffer): Promise<Point> {
  const { data, info } = await sharp(image).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const sum = { x: 0, y: 0, count: 0 };
  for (let index = 0; index < info.width * info.height; index++) {
    const isYellow = (data[3 * index] ?? 0) > 200 && (data[3 * index + 2] ?? 0) < 100;
    if (!isYellow) continue;
    sum.x += (index % info.width) + 0.5;
    sum.y += Math.floor(index / info.width) + 0.5;
    sum.count += 1;
  }
  return { x: sum.x / sum.count / info.width, y: sum.y / sum.count / info.height };
}
