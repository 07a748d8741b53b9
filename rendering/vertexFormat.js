// The quantized vertex layout of the airway mesh, shared by its generator and the renderer.
// Every attribute has four normalized components:
//   packedPosition  xyz (position - MESH_CENTER) / POSITION_RANGE_MM, w ring count / RING_COUNT_RANGE
//   packedNormal    xyz normal into the lumen, w curvature / CURVATURE_RANGE_PER_MM
//   packedAxis      xyz airway axis, w lumen radius / RADIUS_RANGE_MM
//   packedWall      xy bearing from the axis (right, posterior), z membrane weight, w brightness
//   packedLarynx    x larynx, y true cord and z epiglottis weights, w adduction / ADDUCTION_RANGE_MM
export const VERTEX_ATTRIBUTES = {
  packedPosition: Int16Array,
  packedNormal: Int8Array,
  packedAxis: Int8Array,
  packedWall: Int8Array,
  packedLarynx: Int8Array,
};

export const MESH_CENTER = [0, -40, -130];
export const POSITION_RANGE_MM = 180;
export const RING_COUNT_RANGE = 100;
export const CURVATURE_RANGE_PER_MM = 1.5;
export const RADIUS_RANGE_MM = 10;
export const ADDUCTION_RANGE_MM = 8;

/** A wall fades to black at this many of its lumen radii, so farther chunks need not be drawn. */
export const LIGHT_REACH_RADII = 17;
