import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export const PLATFORMS = ['ios', 'android'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface ExportedBundle {
  platform: string;
  bytecodeSize: number;
  assetSize: number;
  /** The bundled files, relative to the project's root. */
  sourcePaths: string[];
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Reads the output of `expo export --source-maps`. */
export function readExportedBundles(outputDirectory: string): ExportedBundle[] {
  const resolvePath = (relativePath: string) => path.join(outputDirectory, relativePath);
  const { fileMetadata } = metadataSchema.parse(readJson(resolvePath('metadata.json')));

  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = sourceMapSchema.parse(readJson(resolvePath(`${bundle}.map`)));
    const assetPaths = [...new Set(assets.map((asset) => resolvePath(asset.path)))];
    return {
      platform,
      bytecodeSize: statSync(resolvePath(bundle)).size,
      assetSize: assetPaths.reduce((sum, assetPath) => sum + statSync(assetPath).size, 0),
      sourcePaths: sources.map((source) => source.replace(/^\//, '')),
    };
  });
}

/** Throws if the bundle contains development tooling, or if its source map lacks the app. */
export function checkSourcePaths({ platform, sourcePaths }: ExportedBundle): void {
  if (!sourcePaths.includes('App.tsx')) {
    throw new Error(`the source map of the ${platform} bundle does not list App.tsx`);
  }
  const toolingPaths = sourcePaths.filter((source) =>
    /^(dev|e2e|scripts|server|test)\//.test(source),
  );
  if (toolingPaths.length > 0) {
    throw new Error(
      `the ${platform} bundle contains development files: ${toolingPaths.join(', ')}`,
    );
  }
}
