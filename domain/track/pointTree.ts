import type { Segment, TrackPoint } from './segments';

const MAX_LEAF_SIZE = 8;

/** A range of consecutive points with its bounding box. */
export interface PointNode {
  first: TrackPoint;
  last: TrackPoint;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
  maxSpeedMps: number;
  /** A leaf has `points`. Any other node has two `children`. */
  points: TrackPoint[];
  children: PointNode[];
}

function buildLeaf(points: TrackPoint[]): PointNode {
  const [first] = points;
  if (!first) throw new Error('points must not be empty');
  const leaf: PointNode = {
    first,
    last: first,
    minX: first.x,
    maxX: first.x,
    minY: first.y,
    maxY: first.y,
    maxSpeedMps: first.speedMps,
    points,
    children: [],
  };
  for (const point of points) {
    leaf.last = point;
    leaf.minX = Math.min(leaf.minX, point.x);
    leaf.maxX = Math.max(leaf.maxX, point.x);
    leaf.minY = Math.min(leaf.minY, point.y);
    leaf.maxY = Math.max(leaf.maxY, point.y);
    leaf.maxSpeedMps = Math.max(leaf.maxSpeedMps, point.speedMps);
  }
  return leaf;
}

/** Builds a binary tree over the index range [startIndex, endIndex) of `segment`. */
export function buildPointTree(
  segment: Segment,
  startIndex = 0,
  endIndex = segment.length,
): PointNode {
  if (endIndex - startIndex <= MAX_LEAF_SIZE) return buildLeaf(segment.slice(startIndex, endIndex));
  const middleIndex = Math.floor((startIndex + endIndex) / 2);
  const left = buildPointTree(segment, startIndex, middleIndex);
  const right = buildPointTree(segment, middleIndex, endIndex);
  return {
    first: left.first,
    last: right.last,
    minX: Math.min(left.minX, right.minX),
    maxX: Math.max(left.maxX, right.maxX),
    minY: Math.min(left.minY, right.minY),
    maxY: Math.max(left.maxY, right.maxY),
    maxSpeedMps: Math.max(left.maxSpeedMps, right.maxSpeedMps),
    points: [],
    children: [left, right],
  };
}

/** Returns the smallest distance between the bounding boxes of `a` and `b`. */
export function getBoxDistanceM(a: PointNode, b: PointNode): number {
  const gapX = Math.max(0, a.minX - b.maxX, b.minX - a.maxX);
  const gapY = Math.max(0, a.minY - b.maxY, b.minY - a.maxY);
  return Math.sqrt(gapX ** 2 + gapY ** 2);
}
