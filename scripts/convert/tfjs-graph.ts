import { readFileSync } from 'node:fs';
import path from 'node:path';

/** One attribute of a graph node. Which field is set depends on the attribute. */
export interface Attribute {
  s?: string;
  i?: string;
  b?: boolean;
  list?: { s?: string[]; i?: string[] };
  shape?: { dim: { size: string }[] };
}

export interface GraphNode {
  name: string;
  op: string;
  input: string[];
  attr: Partial<Record<string, Attribute>>;
}

/** A `Uint16Array` holds the bits of float16 values. */
export interface Weight {
  shape: number[];
  data: Uint16Array | Int32Array;
}

export interface TfjsGraph {
  origin: string;
  nodes: GraphNode[];
  weights: Map<string, Weight>;
}

interface GraphFile {
  generatedBy: string;
  modelTopology: { node: GraphNode[] };
  weightsManifest: [
    {
      paths: string[];
      weights: { name: string; shape: number[]; dtype: string; quantization?: { dtype: string } }[];
    },
  ];
}

export const sizeOf = (shape: number[]): number => shape.reduce((a, b) => a * b, 1);

export function readTfjsGraph(jsonFile: string): TfjsGraph {
  const file = JSON.parse(readFileSync(jsonFile, 'utf8')) as GraphFile;
  const [manifest] = file.weightsManifest;
  const blob = Buffer.concat(
    manifest.paths.map((name) => readFileSync(path.join(path.dirname(jsonFile), name))),
  );
  const weights = new Map<string, Weight>();
  let offset = 0;
  for (const { name, shape, dtype, quantization } of manifest.weights) {
    const isHalf = quantization?.dtype === 'float16';
    if (!isHalf && dtype !== 'int32') throw new Error(`unexpected weight type: ${name}`);
    const end = offset + sizeOf(shape) * (isHalf ? 2 : 4);
    const { buffer } = new Uint8Array(blob.subarray(offset, end));
    weights.set(name, { shape, data: isHalf ? new Uint16Array(buffer) : new Int32Array(buffer) });
    offset = end;
  }
  return { origin: file.generatedBy, nodes: file.modelTopology.node, weights };
}
