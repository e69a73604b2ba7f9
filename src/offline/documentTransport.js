import { FILE_EXTENSIONS, isPdf, LARGE_TRANSFER_BYTES, sumSizeBytes } from '../lib/documentFiles';
import { createDocument } from '../services/documents';
import { appendChunk, openUpload } from '../services/uploads';

// 4 s on a 256 kbit/s link, which is all that a cut can waste.
const CHUNK_BYTES = 128 * 1024;
const STALE_UPLOAD_CODES = ['upload_not_found', 'upload_offset_mismatch', 'upload_incomplete'];

async function sendMultipart(api, fields, { config, item, files, reportProgress }) {
  const parts = await Promise.all(
    item.attachments.map(({ path, mime }, index) =>
      files.createFormPart(path, { name: `page-${index + 1}.${FILE_EXTENSIONS[mime]}`, type: mime }),
    ),
  );
  const onUploadProgress = ({ loaded }) => reportProgress(Math.min(loaded, sumSizeBytes(item.attachments)));
  return createDocument(api, { ...fields, files: parts }, { ...config, onUploadProgress });
}

/** Sends what the server lacks, and resolves with the id of the finished upload. */
async function sendChunks(api, { config, item, files, reportProgress, saveCheckpoint }) {
  const [{ path, sizeBytes }] = item.attachments;
  const { id: uploadId, offset: initialOffset } = await openUpload(api, sizeBytes, config);
  let offset = initialOffset;
  await saveCheckpoint({ uploadId, sentBytes: offset });
  while (offset < sizeBytes) {
    const bytes = await files.readBytes(path, offset, Math.min(CHUNK_BYTES, sizeBytes - offset));
    if (bytes.length === 0) {
      throw new Error(`The file with path=${path} ends at offset=${offset}, expected sizeBytes=${sizeBytes}.`);
    }
    const onUploadProgress = ({ loaded }) => reportProgress(offset + loaded);
    offset = await appendChunk(api, { uploadId, offset, bytes }, { signal: config.signal, onUploadProgress });
    await saveCheckpoint({ uploadId, sentBytes: offset });
  }
  return uploadId;
}

async function sendResumable(api, fields, context) {
  const { item, config, saveCheckpoint } = context;
  // Creating the document consumes the upload. If that reply was lost, only repeating the creation recovers it.
  const isComplete = item.checkpoint?.sentBytes === item.attachments[0].sizeBytes;
  try {
    const uploadId = isComplete ? item.checkpoint.uploadId : await sendChunks(api, context);
    return await createDocument(api, { ...fields, uploadId }, config);
  } catch (error) {
    if (!STALE_UPLOAD_CODES.includes(error.code)) {
      throw error;
    }
    // Not a refusal: the outbox retries, and the next attempt asks the server for the offset.
    await saveCheckpoint(null);
    throw new Error(`The upload of item id=${item.id} is stale: code=${error.code}.`, { cause: error });
  }
}

/** Creates a document from the attachments of an outbox item. context is that of a write's send. */
export function sendDocument(api, fields, context) {
  const [attachment] = context.item.attachments;
  const isResumable = isPdf(attachment) && attachment.sizeBytes > LARGE_TRANSFER_BYTES;
  return (isResumable ? sendResumable : sendMultipart)(api, fields, context);
}
