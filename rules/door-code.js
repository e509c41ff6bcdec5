const [FNV_OFFSET, FNV_PRIME] = [0x811c9dc5, 0x01000193];

/** The 6 digits that stand in for a QR code. Sent SMS carry them, so this calculation can never change. */
export function doorCode(qrToken) {
  let hash = FNV_OFFSET;
  for (let index = 0; index < qrToken.length; index += 1) hash = Math.imul(hash ^ qrToken.charCodeAt(index), FNV_PRIME);
  return String((hash >>> 0) % 1_000_000).padStart(6, '0');
}
