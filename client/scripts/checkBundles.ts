// Run after `npm run build`. Prints each bundle's size, and fails if one holds development code.
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { listDevelopmentSources } from "./bundleSources";

interface ExportMetadata {
  fileMetadata: Record<"android" | "ios", { bundle: string; assets: { path: string }[] }>;
}

const BYTES_PER_MB = 1_000_000;
const EXPORT_DIRECTORY = path.join(__dirname, "../dist");

function readExportFile(filePath: string): string {
  return readFileSync(path.join(EXPORT_DIRECTORY, filePath), "utf8");
}

function formatTotalSize(filePaths: string[]): string {
  let byteCount = 0;
  for (const filePath of new Set(filePaths)) {
    byteCount += statSync(path.join(EXPORT_DIRECTORY, filePath)).size;
  }
  return `${(byteCount / BYTES_PER_MB).toFixed(2)} MB`;
}

const { fileMetadata }: ExportMetadata = JSON.parse(readExportFile("metadata.json"));

for (const platform of ["android", "ios"] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const assetPaths = assets.map(asset => asset.path);
  const partSizes = `bytecode ${formatTotalSize([bundle])}, assets ${formatTotalSize(assetPaths)}`;
  console.log(`${platform}: ${formatTotalSize([bundle, ...assetPaths])} (${partSizes})`);

  const { sources } = JSON.parse(readExportFile(`${bundle}.map`));
  for (const source of listDevelopmentSources(sources)) {
    console.error(`The ${platform} bundle contains the development source ${source}`);
    process.exitCode = 1;
  }
}
