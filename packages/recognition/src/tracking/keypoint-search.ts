import { getDistance, projectPoint, type Point } from '@nearhand/shared/marks';
import { DESCRIPTOR_WORDS, extractFeatures, type Features, type Keypoint } from './keypoints';
import { PLANE_RADIUS } from './patches';
import { getPoseDistance, type Pose } from './pose';
import { memoizeByFrame, type Pyramid } from './pyramid';

interface Correspondence {
  from: Keypoint;
  to: Keypoint;
  hammingDistance: number;
}

const MAX_HAMMING_DISTANCE = 30;
const MAX_CORRESPONDENCES = 120;
const MAX_HYPOTHESES = 200;
const MAX_RESULTS = 3;
const INLIER_UNITS = 14;
const MIN_INLIERS = 3;
const MIN_BASELINE_UNITS = 30;

// Three scales per octave make the reference descriptors cover every scale in between.
const getReferenceFeatures = memoizeByFrame((frame) => extractFeatures(frame, [0.79, 1, 1.26]));
const getFrameFeatures = memoizeByFrame((frame) => extractFeatures(frame, [1]));

function countSetBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Brute-force nearest neighbours, best first. */
function matchFeatures(reference: Features, current: Features): Correspondence[] {
  const words = reference.descriptors;
  const correspondences = current.keypoints.flatMap((to, index) => {
    const [a = 0, b = 0, c = 0, d = 0] = current.descriptors.subarray(index * DESCRIPTOR_WORDS);
    let bestIndex = -1;
    let hammingDistance = MAX_HAMMING_DISTANCE;
    for (let offset = 0; offset < words.length; offset += DESCRIPTOR_WORDS) {
      let distance = countSetBits(a ^ (words[offset] ?? 0)) + countSetBits(b ^ (words[offset + 1] ?? 0));
      if (distance >= hammingDistance) continue;
      distance += countSetBits(c ^ (words[offset + 2] ?? 0)) + countSetBits(d ^ (words[offset + 3] ?? 0));
      if (distance >= hammingDistance) continue;
      hammingDistance = distance;
      bestIndex = offset / DESCRIPTOR_WORDS;
    }
    const from = reference.keypoints[bestIndex];
    return from ? [{ from, to, hammingDistance }] : [];
  });
  return correspondences
    .sort((first, second) => first.hammingDistance - second.hammingDistance)
    .slice(0, MAX_CORRESPONDENCES);
}

const getFrameMatcher = memoizeByFrame((frame) =>
  memoizeByFrame((reference) => matchFeatures(getReferenceFeatures(reference), getFrameFeatures(frame))),
);

/** The similarity transform through `a` and `b`, or null if it contradicts their keypoints' scale or angle. */
function fitSimilarity(a: Correspondence, b: Correspondence, mark: Point): Pose | null {
  const baselineX = b.from.x - a.from.x;
  const baselineY = b.from.y - a.from.y;
  const squaredBaseline = baselineX ** 2 + baselineY ** 2;
  if (squaredBaseline < MIN_BASELINE_UNITS ** 2) return null;
  const cos = ((b.to.x - a.to.x) * baselineX + (b.to.y - a.to.y) * baselineY) / squaredBaseline;
  const sin = ((b.to.y - a.to.y) * baselineX - (b.to.x - a.to.x) * baselineY) / squaredBaseline;
  const scale = Math.sqrt(cos * cos + sin * sin);
  const isConsistent = ({ from, to }: Correspondence): boolean =>
    Math.abs((scale * from.radius) / to.radius - 1.05) < 0.35 &&
    cos * Math.cos(to.angle - from.angle) + sin * Math.sin(to.angle - from.angle) > 0.92 * scale;
  if (!isConsistent(a) || !isConsistent(b)) return null;
  const x = mark.x - a.from.x;
  const y = mark.y - a.from.y;
  return [cos, -sin, a.to.x + cos * x - sin * y, sin, cos, a.to.y + sin * x + cos * y, 0, 0, 1];
}

/** Deterministic sample consensus over pairs of `correspondences`. Returns poses by descending inlier weight. */
function rankHypotheses(correspondences: Correspondence[], mark: Point): Pose[] {
  const weightedPairs = correspondences.map(({ from, to }) => ({
    from: { x: from.x - mark.x, y: from.y - mark.y },
    to,
    weight: 1 / (1 + getDistance(from, mark) / (2 * PLANE_RADIUS)),
  }));
  const hypotheses: { pose: Pose; inlierWeight: number }[] = [];
  for (const [index, second] of correspondences.entries()) {
    if (hypotheses.length >= MAX_HYPOTHESES) break;
    for (const first of correspondences.slice(0, index)) {
      const pose = fitSimilarity(first, second, mark);
      if (!pose) continue;
      const inliers = weightedPairs.filter(
        ({ from, to }) => getDistance(projectPoint(pose, from), to) < INLIER_UNITS,
      );
      if (inliers.length < MIN_INLIERS) continue;
      hypotheses.push({ pose, inlierWeight: inliers.reduce((sum, { weight }) => sum + weight, 0) });
    }
  }
  return hypotheses.sort((a, b) => b.inlierWeight - a.inlierWeight).map(({ pose }) => pose);
}

/** Approximate poses of `mark` in `frame` at any rotation and scale, best first. */
export function searchByKeypoints(reference: Pyramid, mark: Point, frame: Pyramid): Pose[] {
  const results: Pose[] = [];
  for (const pose of rankHypotheses(getFrameMatcher(frame)(reference), mark)) {
    if (results.every((result) => getPoseDistance(result, pose) > 2 * INLIER_UNITS)) results.push(pose);
    if (results.length === MAX_RESULTS) break;
  }
  return results;
}
