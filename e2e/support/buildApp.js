import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPreview } from '../../dev/preview/servePreview.js';

/** Builds the app once for all workers. THOROUGH takes the slower build, whose React warnings fail the tests. */
export default async () => {
  process.env.PREVIEW_DIR = await mkdtemp(join(tmpdir(), 'ambervial-preview-'));
  await buildPreview(process.env.PREVIEW_DIR, process.env.THOROUGH ? 'development' : 'production');
  return () => rm(process.env.PREVIEW_DIR, { recursive: true });
};
