export const OUT_OF_RANGE_M = 10000;

export const canReach = (phone, other) =>
  phone.runtime.context.mesh.getRoute(other.id) !== null;
