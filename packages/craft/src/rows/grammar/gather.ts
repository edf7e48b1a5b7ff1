import type {Node, Work} from '../tree';

const isPlaceless = (node: Node | undefined): node is Work =>
  node?.kind === 'work' && !node.target && !node.extent && !node.times;

/** "k1, p1, k1 in next st" and "2 dc, ch 2, 2 dc in corner" are groups without their brackets. */
export function gatherIntoPlaces(nodes: Node[]): Node[] {
  const gathered: Node[] = [];
  for (const node of nodes) {
    const [first, middle] = [gathered.at(-2), gathered.at(-1)];
    const linked =
      middle?.kind === 'chain' ||
      (isPlaceless(middle) &&
        ['p', 'k', 'yo'].includes(middle.term.form.stitch) &&
        (middle.count ?? 1) === 1);
    if (
      linked &&
      node.kind === 'work' &&
      node.target &&
      node.target.which !== 'ring' &&
      !node.target.count &&
      isPlaceless(first) &&
      first.term.form.stitch === node.term.form.stitch &&
      first.count === node.count
    ) {
      gathered.splice(-2, 2, {
        kind: 'group',
        body: [first, middle, {...node, target: undefined}],
        target: node.target,
        extent: node.extent,
      });
    } else gathered.push(node);
  }
  return gathered;
}
