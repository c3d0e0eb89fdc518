import { toGlb } from '@nearhand/shared/asset-files';

type Vector = [x: number, y: number, z: number];

interface Part {
  /** Linear RGB. */
  color: Vector;
  /** 4 gives a box, and a high count a cylinder. The axis is x. */
  sideCount: number;
  center: Vector;
  size: Vector;
}

const GREEN: Vector = [0.04, 0.2, 0.1];
const BLUE: Vector = [0.02, 0.11, 0.24];
const STEEL: Vector = [0.4, 0.43, 0.46];
const BLACK: Vector = [0.03, 0.03, 0.04];

const PARTS: Part[] = [
  { color: BLACK, sideCount: 4, center: [0, 0.03, 0], size: [1.3, 0.08, 0.7] },
  { color: BLUE, sideCount: 4, center: [0.3, 0.1, 0], size: [0.36, 0.14, 0.4] },
  { color: BLUE, sideCount: 24, center: [0.3, 0.3, 0], size: [0.46, 0.36, 0.36] },
  { color: BLACK, sideCount: 48, center: [0.57, 0.3, 0], size: [0.1, 0.38, 0.38] },
  { color: BLUE, sideCount: 4, center: [0.26, 0.5, 0], size: [0.16, 0.12, 0.2] },
  { color: STEEL, sideCount: 48, center: [-0.1, 0.3, 0], size: [0.4, 0.06, 0.06] },
  { color: STEEL, sideCount: 48, center: [-0.05, 0.3, 0], size: [0.1, 0.14, 0.14] },
  { color: GREEN, sideCount: 48, center: [-0.34, 0.3, 0], size: [0.18, 0.46, 0.46] },
  { color: GREEN, sideCount: 4, center: [-0.34, 0.35, 0], size: [0.14, 0.84, 0.2] },
  { color: STEEL, sideCount: 4, center: [-0.34, 0.65, 0], size: [0.22, 0.04, 0.31] },
  { color: GREEN, sideCount: 48, center: [-0.5, 0.3, 0], size: [0.16, 0.16, 0.16] },
  { color: STEEL, sideCount: 48, center: [-0.59, 0.3, 0], size: [0.03, 0.26, 0.26] },
];

/** The triangle vertices of a closed prism, in counter-clockwise order. */
function buildPrism({ sideCount, center, size }: Part): Vector[] {
  function getVertex(end: number, side: number, radius = 0.5): Vector {
    const angle = (2 * Math.PI * (side + 0.5)) / sideCount;
    return [
      center[0] + (end * size[0]) / 2,
      center[1] + radius * size[1] * Math.cos(angle),
      center[2] + radius * size[2] * Math.sin(angle),
    ];
  }
  return Array.from({ length: sideCount }, (_, side) => [
    [getVertex(-1, side), getVertex(-1, side + 1), getVertex(1, side)],
    [getVertex(-1, side + 1), getVertex(1, side + 1), getVertex(1, side)],
    [getVertex(1, side, 0), getVertex(1, side), getVertex(1, side + 1)],
    [getVertex(-1, side, 0), getVertex(-1, side + 1), getVertex(-1, side)],
  ]).flat(2) as Vector[];
}

function buildAccessor(vertices: Vector[], bufferView: number): object {
  const coordinatesByAxis = ([0, 1, 2] as const).map((axis) =>
    vertices.map((vertex) => Math.fround(vertex[axis])),
  );
  return {
    bufferView,
    componentType: 5126, // FLOAT
    type: 'VEC3',
    count: vertices.length,
    min: coordinatesByAxis.map((coordinates) => Math.min(...coordinates)),
    max: coordinatesByAxis.map((coordinates) => Math.max(...coordinates)),
  };
}

/** A schematic pump and motor as a GLB file. */
export function buildPumpModel(): Uint8Array {
  const prisms = PARTS.map(buildPrism);
  const buffers = prisms.map((vertices) => Buffer.from(new Float32Array(vertices.flat()).buffer));
  const gltf = {
    asset: { version: '2.0' },
    scenes: [{ nodes: [...PARTS.keys()] }],
    nodes: PARTS.map((_, mesh) => ({ mesh })),
    meshes: PARTS.map((_, index) => ({ primitives: [{ attributes: { POSITION: index }, material: index }] })),
    materials: PARTS.map(({ color }) => ({
      pbrMetallicRoughness: { baseColorFactor: [...color, 1], metallicFactor: 0.3, roughnessFactor: 0.5 },
    })),
    accessors: prisms.map(buildAccessor),
    bufferViews: buffers.map(({ byteLength }, buffer) => ({ buffer, byteLength })),
    buffers: buffers.map((bytes) => ({
      byteLength: bytes.byteLength,
      uri: `data:application/octet-stream;base64,${bytes.toString('base64')}`,
    })),
  };
  return toGlb(Buffer.from(JSON.stringify(gltf)));
}
