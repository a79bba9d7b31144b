// STUB: the mesh owner replaces this file.
export const loadIdentity = async () => ({id: '0'.repeat(32)});
