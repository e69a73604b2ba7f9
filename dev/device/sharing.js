/** shares lists each call as { path, mime, fileName } or { html, fileName }; copyCount is the copies not yet deleted. */
export function createSharing() {
  let nextError = null;

  async function recordShare(share) {
    const error = nextError;
    nextError = null;
    if (error) {
      throw error;
    }
    sharing.shares.push(share);
    sharing.copyCount += 1;
  }

  const sharing = {
    shares: [],
    copyCount: 0,
    shareFile: (path, options) => recordShare({ path, ...options }),
    shareHtmlAsPdf: (html, options) => recordShare({ html, ...options }),
    async removeExpiredCopies() {},
    async removeAllCopies() {
      sharing.copyCount = 0;
    },
    /** Makes the next share reject. */
    simulateFailure() {
      nextError = new Error('Simulated failure of the share sheet.');
    },
  };
  return sharing;
}
