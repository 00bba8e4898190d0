declare module '*.png' {
  /** A Metro asset id. */
  const assetId: number;
  export = assetId;
}
