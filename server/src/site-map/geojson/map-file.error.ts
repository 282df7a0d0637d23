export type MapFileErrorReason =
  | "file_too_large"
  | "invalid_encoding"
  | "invalid_json"
  | "not_feature_collection"
  | "unsupported_crs"
  | "invalid_feature"
  | "invalid_level"
  | "text_too_long"
  | "too_many_positions"
  | "no_paths";

export interface FeatureReference {
  /** 1-based index in the file's `features` array. */
  featureNumber: number;
  featureName: string | null;
}

export function formatFeatureReference({ featureNumber, featureName }: FeatureReference): string {
  return featureName === null
    ? `Feature ${featureNumber}`
    : `Feature ${featureNumber} (${JSON.stringify(featureName)})`;
}

export class MapFileError extends Error {
  readonly reason: MapFileErrorReason;
  readonly feature: FeatureReference | undefined;

  constructor(reason: MapFileErrorReason, detail: string, feature?: FeatureReference) {
    super(feature ? `${formatFeatureReference(feature)}: ${detail}` : detail);
    this.reason = reason;
    this.feature = feature;
  }
}
