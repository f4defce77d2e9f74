/** A promise of any result. An RTK Query call resolves even when it fails; through here it rejects. */
export const settled = async result => result?.unwrap?.() ?? result;
